import { act, screen, waitFor, within } from '@testing-library/react-native';

import { loadCalendarSources } from '@/services/calendar-import/calendar-sources';
import { buildRecordType } from '@test/builders';
import { buildAllDayEvent, buildCalendar, buildTimedEvent } from '@test/calendar-builders';
import { createTestPlatform } from '@test/create-test-platform';
import { FakeCalendarReader } from '@test/fakes/fake-calendar-reader';
import { press, renderApp } from '@test/render-app';

const HOME_SOURCE = {
  id: 'source-1',
  deviceCalendarId: 'home',
  title: 'Home',
  color: '#1596C2',
  rangeStart: '2027-01-01',
  rangeEnd: '2027-01-31',
};

function createCalendars() {
  return [
    buildCalendar('Home', [
      buildTimedEvent('Dentist', ['2027-01-25T15:00', '2027-01-25T16:00']),
      buildAllDayEvent('Picnic', '2027-02-06'),
    ]),
    buildCalendar('Work', [buildAllDayEvent('Review', '2027-01-12')]),
  ];
}

async function openImportScreen(readerOverrides = {}, data = {}) {
  const calendars = Object.assign(new FakeCalendarReader(createCalendars()), readerOverrides);
  const context = await renderApp(
    { recordTypes: [buildRecordType()], ...data },
    createTestPlatform({ calendars }),
  );
  await press(/Settings/, 'tab');
  await press(/^Import calendar/);
  return context;
}

async function returnFromAnotherApp({ lifecycle }) {
  await act(() => lifecycle.setState('background'));
  await act(() => lifecycle.setState('active'));
}

it("acceptance check 9: imported events show in their calendar's colour, and the device's are unchanged", async () => {
  const context = await openImportScreen();

  await press('Home', 'checkbox');
  await press('This month', 'radio');
  await press('Import');
  await screen.findByText('1 event imported');
  await press('Back');
  await press(/Calendar/, 'tab');

  const [source] = await loadCalendarSources(context);
  const cell = await screen.findByRole('button', { name: 'Monday, January 25, 2027, Dentist' });
  expect(within(cell).getByTestId('event-mark')).toHaveStyle({ borderColor: source.color });
  expect(context.platform.calendars.calendars).toEqual(createCalendars());
});

it('counts the events of every chosen calendar', async () => {
  await openImportScreen();

  await press('Home', 'checkbox');
  await press('Work', 'checkbox');
  await press('Import');

  expect(await screen.findByText('3 events imported')).toBeOnTheScreen();
});

it('disables Import until a calendar is chosen', async () => {
  await openImportScreen();

  expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
});

it('moves the end date so that the range stays within two years', async () => {
  await openImportScreen();

  await press('From, Jan 1, 2026');
  await press('Previous month');
  await press('Monday, December 1, 2025');

  expect(await screen.findByRole('button', { name: 'To, Nov 30, 2027' })).toBeOnTheScreen();
});

it('explains a hidden calendar and gives it no checkbox', async () => {
  await openImportScreen({ calendars: [buildCalendar('Rooms', [], { isHidden: true })] });

  expect(await screen.findByText(/^Hidden/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('says when the phone has no calendars', async () => {
  await openImportScreen({ calendars: [] });

  expect(await screen.findByText('No calendars on this phone')).toBeOnTheScreen();
});

it('shows a failed import and keeps the selection', async () => {
  await openImportScreen({ failingCalendarId: 'home' });

  await press('Home', 'checkbox');
  await press('Import');

  expect(await screen.findByText("Couldn't import")).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Home' })).toBeChecked();
});

it('imports nothing after Cancel', async () => {
  const query = Promise.withResolvers();
  const context = await openImportScreen({ listEvents: () => query.promise });
  await press('Home', 'checkbox');
  await press('Import');

  await press('Cancel');
  await act(() => query.resolve([buildAllDayEvent('Picnic', '2026-01-10')]));

  await screen.findByRole('checkbox', { name: 'Home' });
  expect(await loadCalendarSources(context)).toEqual([]);
});

describe('without permission', () => {
  it('offers the system settings', async () => {
    const { platform } = await openImportScreen({ promptAnswer: 'denied' });

    await press('Open settings');

    expect(platform.lifecycle.systemSettingsOpenCount).toBe(1);
  });

  it('lists the calendars after access is granted in the system settings', async () => {
    const { platform } = await openImportScreen({ promptAnswer: 'denied' });
    await screen.findByText('Calendar access is off');

    platform.calendars.permission = 'granted';
    await returnFromAnotherApp(platform);

    expect(await screen.findByRole('checkbox', { name: 'Home' })).toBeOnTheScreen();
  });

  it('does not prompt again when the app returns to the foreground', async () => {
    const { platform } = await openImportScreen({ promptAnswer: 'denied' });
    await screen.findByText('Calendar access is off');

    // Android allows a second prompt after the first denial.
    platform.calendars.permission = 'undetermined';
    await returnFromAnotherApp(platform);

    expect(platform.calendars.promptCount).toBe(1);
  });

  it('still removes an imported calendar', async () => {
    const context = await openImportScreen({ permission: 'denied' }, { calendarSources: [HOME_SOURCE] });

    await press('Remove Home');
    await press('Remove');

    await waitFor(() => expect(screen.queryByText('Imported calendars')).toBeNull());
    expect(await loadCalendarSources(context)).toEqual([]);
  });
});
