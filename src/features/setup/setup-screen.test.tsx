import { screen } from '@testing-library/react-native';

import { loadSettings } from '@/services/settings/settings';
import { createTestPlatform } from '@test/create-test-platform';
import { FakeDeviceLocale } from '@test/fakes/fake-device-locale';
import { enterText, press, renderApp } from '@test/render-app';

function openSetup(preferences = {}) {
  return renderApp(
    { settings: { onboarded: false } },
    createTestPlatform({ locale: new FakeDeviceLocale(preferences) }),
  );
}

it("shows the holidays of the device's country after one tap", async () => {
  await openSetup({ regionCode: 'US' });
  await screen.findByRole('button', { name: 'Country, United States' });

  await press('Get started');

  expect(await screen.findByText("New Year's Day")).toBeOnTheScreen();
});

it("preselects no country when the device's region has no holiday data", async () => {
  await openSetup({ regionCode: '419' });

  expect(await screen.findByRole('button', { name: 'Country, None' })).toBeOnTheScreen();
});

it('finds a country whatever the case and accents', async () => {
  await openSetup();
  await press('Country, United States');

  await enterText('Search', 'TURKIYE');

  expect(await screen.findByRole('radio', { name: 'Türkiye' })).toBeOnTheScreen();
});

it('stores no country when skipped', async () => {
  const context = await openSetup();

  await press('Skip');

  await screen.findByRole('tab', { name: 'Calendar' });
  expect(await loadSettings(context)).toMatchObject({ onboarded: true, holidayCountry: null });
});

it('does not ask for notification permission', async () => {
  const { platform } = await openSetup();

  await press('Skip');

  await screen.findByRole('tab', { name: 'Calendar' });
  expect(platform.notifications.promptCount).toBe(0);
});
