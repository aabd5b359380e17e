import { screen, waitFor, within } from '@testing-library/react-native';

import { buildEntry, buildRecordType } from '@test/builders';
import { createTestPlatform } from '@test/create-test-platform';
import { FakeClock } from '@test/fakes/fake-clock';
import { FakeDeviceLocale } from '@test/fakes/fake-device-locale';
import { press, renderApp } from '@test/render-app';
import { swipe } from '@test/swipe';

import * as describeDayModule from './describe-day';

const walk = buildRecordType({ name: 'Walk' });
const coffee = buildRecordType({ name: 'Coffee' });
const findButton = (name) => screen.findByRole('button', { name });

describe('logging today', () => {
  it('takes one tap', async () => {
    await renderApp({ recordTypes: [walk] });

    await press('Log Walk');

    expect(await findButton('Thursday, January 21, 2027, Today, Walk')).toBeOnTheScreen();
  });

  it('leads to the new entry with one more tap', async () => {
    await renderApp({ recordTypes: [walk] });
    await press('Log Walk');

    await press('Edit entry');

    expect(await screen.findByLabelText('Memo')).toBeOnTheScreen();
  });

  it('re-renders only the week that changed', async () => {
    const describeDay = jest.spyOn(describeDayModule, 'describeDay');
    await renderApp({ recordTypes: [walk] });
    await press('Log Walk');
    await findButton(/Today, Walk$/);
    describeDay.mockClear();

    await press(/^Log Walk/);
    await findButton(/Today, Walk ×2$/);

    const renderedDays = describeDay.mock.calls.map(([{ day }]) => day.date.slice(8));
    expect(renderedDays).toEqual(['17', '18', '19', '20', '21', '22', '23']);
  });

  it('offers no chip for an archived type', async () => {
    await renderApp({ recordTypes: [walk, { ...coffee, archivedAt: '2027-01-01T00:00:00.000Z' }] });

    await findButton('Log Walk');

    expect(screen.queryByRole('button', { name: 'Log Coffee' })).toBeNull();
  });
});

describe('a change of day or time zone', () => {
  it('moves today at midnight while the app is open', async () => {
    const clock = new FakeClock('2027-01-21T23:59');
    clock.advance(59_900);
    await renderApp({}, createTestPlatform({ clock }));

    clock.advance(100);

    expect(await findButton('Friday, January 22, 2027, Today')).toBeOnTheScreen();
  });

  it('logs on the new date when the app resumes in the next month', async () => {
    const { platform } = await renderApp(
      { recordTypes: [walk] },
      createTestPlatform({ clock: new FakeClock('2027-01-31T22:00') }),
    );
    platform.clock.setLocalNow('2027-02-01T07:00');
    platform.lifecycle.setState('active');

    await press('Log Walk');

    expect(await findButton('Monday, February 1, 2027, Today, Walk')).toBeOnTheScreen();
  });

  it('keeps entries on their dates in a new time zone', async () => {
    const entries = [
      buildEntry(walk, '2027-01-20', { time: '23:30' }),
      buildEntry(walk, '2027-01-21', { time: '00:10' }),
    ];
    const { platform } = await renderApp({ recordTypes: [walk], entries });

    platform.clock.timeZone = 'Asia/Tokyo';
    platform.lifecycle.setState('active');

    expect(await findButton('Friday, January 22, 2027, Today')).toBeOnTheScreen();
    expect(await findButton('Wednesday, January 20, 2027, Walk')).toBeOnTheScreen();
    expect(await findButton('Thursday, January 21, 2027, Walk')).toBeOnTheScreen();
  });

  it('shows each of the 31 days of October 2025 once in Europe/Berlin', async () => {
    await renderApp({}, createTestPlatform({ clock: new FakeClock('2025-10-26T02:30', 'Europe/Berlin') }));

    const cells = await screen.findAllByRole('button', { name: /October \d+, 2025/ });

    expect(cells.map((cell) => Number(cell.props.accessibilityLabel.match(/\d+/)[0]))).toEqual(
      Array.from({ length: 31 }, (_, index) => index + 1),
    );
  });
});

describe('changing the month', () => {
  it('shows the next month after a swipe to the left', async () => {
    await renderApp();

    await swipe(await findButton(/January 12/), { x: -400 });

    expect(await findButton('February 2027')).toBeOnTheScreen();
  });

  it('shows the next month after a swipe to the right in a right-to-left layout', async () => {
    await renderApp({}, createTestPlatform({ locale: new FakeDeviceLocale({ isRightToLeft: true }) }));

    await swipe(await findButton(/January 12/), { x: 400 });

    expect(await findButton('February 2027')).toBeOnTheScreen();
  });

  it('stays on the month after a short drag', async () => {
    await renderApp();

    await swipe(await findButton(/January 12/), { x: -30 });

    expect(await findButton('January 2027')).toBeOnTheScreen();
  });

  it('jumps to a month of another year', async () => {
    await renderApp();

    await press('January 2027');
    await press('Previous year');
    await press('August 2026');

    expect(await findButton('Friday, August 14, 2026')).toBeOnTheScreen();
  });

  it('returns to the current month with Today', async () => {
    await renderApp();
    await swipe(await findButton(/January 12/), { x: 400 });
    await findButton('December 2026');

    await press('Today');

    expect(await findButton('January 2027')).toBeOnTheScreen();
  });

  it('notes that a year has no holiday data', async () => {
    await renderApp(
      { settings: { holidayCountry: 'US' } },
      createTestPlatform({ clock: new FakeClock('2038-01-10T12:00') }),
    );

    expect(await screen.findByText('Holidays not updated')).toBeOnTheScreen();
  });
});

describe('a day cell', () => {
  it('counts the marks past the fourth', async () => {
    await renderApp({
      recordTypes: [walk],
      entries: Array.from({ length: 6 }, () => buildEntry(walk, '2027-01-05')),
    });

    expect(within(await findButton(/January 5, 2027, Walk ×6/)).getByText('+2')).toBeOnTheScreen();
  });

  it('counts the periods past the third', async () => {
    await renderApp({
      recordTypes: [walk],
      entries: Array.from({ length: 4 }, () => buildEntry(walk, '2027-01-05', { endDate: '2027-01-06' })),
    });

    expect(within(await findButton(/January 5, 2027, Walk ×4/)).getByText('+1')).toBeOnTheScreen();
  });

  describe('on which a regular type is due', () => {
    const entries = ['2026-12-21', '2026-12-28', '2027-01-04', '2027-01-11', '2027-01-18'].map((date) =>
      buildEntry(walk, date),
    );

    it('has an expected mark', async () => {
      await renderApp({ recordTypes: [walk], entries });

      expect(await findButton('Monday, January 25, 2027, Walk expected')).toBeOnTheScreen();
    });

    it('has no mark when expected dates are turned off', async () => {
      await renderApp({ recordTypes: [walk], entries, settings: { showExpectedDates: false } });

      await findButton('Monday, January 18, 2027, Walk');

      expect(screen.getByRole('button', { name: 'Monday, January 25, 2027' })).toBeOnTheScreen();
    });
  });
});

describe('the type filter', () => {
  async function renderFilteredByWalk() {
    await renderApp({
      recordTypes: [walk, coffee],
      entries: [buildEntry(walk, '2027-01-05'), buildEntry(coffee, '2027-01-05')],
    });
    await press('Filter by type');
    await press('Walk');
    await press('Done');
  }

  it('shows only the chosen types, and names them', async () => {
    await renderFilteredByWalk();

    expect(await findButton('Tuesday, January 5, 2027, Walk')).toBeOnTheScreen();
    expect(screen.getByText('Only Walk')).toBeOnTheScreen();
  });

  it('shows every type again once cleared', async () => {
    await renderFilteredByWalk();

    await press('Show all types');

    expect(await findButton('Tuesday, January 5, 2027, Walk, Coffee')).toBeOnTheScreen();
  });
});

it('loads the month again with Retry after a failed read', async () => {
  const platform = createTestPlatform();
  platform.sqlite.beforeStatement = (sql) => {
    if (sql.includes('union all')) throw new Error('disk I/O error');
  };
  await renderApp({ recordTypes: [walk], entries: [buildEntry(walk, '2027-01-05')] }, platform);
  await findButton('Retry');
  platform.sqlite.beforeStatement = () => undefined;

  await press('Retry');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /January 5, 2027, Walk/ })).toBeOnTheScreen(),
  );
});
