import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/ui/tokens';
import { enterText, press, renderApp } from '@test/render-app';

async function openSettings(settings = {}) {
  const context = await renderApp({ settings });
  await press('Settings', 'tab');
  return context;
}

it('starts the grid on the chosen weekday', async () => {
  await openSettings();

  await press('Week starts on, Sunday');
  await press('Saturday', 'radio');
  await screen.findByRole('button', { name: 'Week starts on, Saturday' });
  await press('Calendar', 'tab');

  const [firstCell] = await screen.findAllByRole('button', { name: /^\w+day, \w+ \d+, 202\d/ });
  expect(firstCell).toHaveAccessibleName('Saturday, December 26, 2026');
});

it('applies the dark theme', async () => {
  await openSettings();

  await press('Theme, System');
  await press('Dark', 'radio');

  await screen.findByRole('button', { name: 'Theme, Dark' });
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: DARK_COLORS.text });
});

it("shows the chosen region's holidays in the calendar", async () => {
  await openSettings({ holidayCountry: 'DE' });

  await press('Region, Whole country');
  await enterText('Search', 'bayern');
  await press('Bayern', 'radio');
  await press('Calendar', 'tab');

  expect(await screen.findByText('Heilige Drei Könige')).toBeOnTheScreen();
});

it('shows when the holidays were last updated', async () => {
  await openSettings({ holidayCountry: 'US' });

  expect(await screen.findByText(/^Last updated Jan 21, 2027, 6:30\sPM$/)).toBeOnTheScreen();
});

it("shows a package's licence text", async () => {
  await openSettings();

  await press('About');
  await press('Open-source licences');
  await press(/^@babel\/runtime/);

  expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
