import { screen, within } from '@testing-library/react-native';

import { TYPE_PALETTE } from '@/domain/record-types/record-type';
import { buildRecordType } from '@test/builders';
import { press, renderApp } from '@test/render-app';

it('acceptance check 1: shows an empty month and the prompt to create a type after setup is skipped', async () => {
  await renderApp({ settings: { onboarded: false } });

  await press('Skip');

  expect(await screen.findByText('Create a type to start logging')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^\w+, January \d+, 2027(, Today)?$/ })).toHaveLength(31);
});

it("acceptance check 2: shows a green dot in today's cell after the Walk chip is tapped", async () => {
  await renderApp({ recordTypes: [buildRecordType({ name: 'Walk', color: TYPE_PALETTE.green })] });

  await press('Thursday, January 21, 2027, Today');
  await press('Log Walk');
  await press('Close');

  const todayCell = await screen.findByRole('button', { name: 'Thursday, January 21, 2027, Today, Walk' });
  expect(within(todayCell).getByTestId('entry-mark')).toHaveStyle({ backgroundColor: TYPE_PALETTE.green });
});

it('acceptance check 10: keeps the cached red holidays and shows the note when a refresh fails', async () => {
  const { platform } = await renderApp({ settings: { holidayCountry: 'US' } });
  await screen.findByText("New Year's Day");
  platform.holidaySource.shouldFail = true;

  await press('Settings', 'tab');
  await press(/^Refresh/);

  expect(await screen.findByText('Holidays not updated')).toBeOnTheScreen();
  await press('Calendar', 'tab');
  expect(await screen.findByText("New Year's Day")).toHaveStyle({ color: '#C4262E' });
});
