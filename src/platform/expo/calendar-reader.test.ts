import * as Calendar from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import { toEpochMilliseconds } from '@/domain/dates/local-time';
import { FakeClock } from '@test/fakes/fake-clock';

import { createExpoCalendarReader } from './calendar-reader';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const NATIVE_EVENT = {
  id: '7',
  calendarId: '1',
  title: 'Dentist',
  startDate: '2027-01-25T20:00:00.000Z',
  endDate: '2027-01-25T21:00:00.000Z',
  allDay: false,
  status: 'confirmed',
};

function createReader(timeZone = 'America/New_York') {
  return createExpoCalendarReader(new FakeClock('2027-01-21T12:00', timeZone));
}

function readEvent(overrides, timeZone) {
  Calendar.listEvents.mockResolvedValue([{ ...NATIVE_EVENT, ...overrides }]);
  return createReader(timeZone).listEvents('1', 0, 1000);
}

// On Android the library reports a denial unless WRITE_CALENDAR is granted too.
function stubReadPermission(isGranted) {
  const isReadGranted = (permission) =>
    IS_ANDROID && isGranted && permission === 'android.permission.READ_CALENDAR';
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (permission) => isReadGranted(permission));
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockImplementation(async (permission) => (isReadGranted(permission) ? 'granted' : 'never_ask_again'));
  Calendar.getCalendarPermissions.mockResolvedValue({ granted: isGranted && !IS_ANDROID });
  Calendar.requestCalendarPermissions.mockResolvedValue({ granted: isGranted && !IS_ANDROID });
}

describe.each(['hasPermission', 'requestPermission'])('%s', (methodName) => {
  it.each([true, false])('resolves to %s from read access alone', async (isGranted) => {
    stubReadPermission(isGranted);

    expect(await createReader()[methodName]()).toBe(isGranted);
  });
});

describe('listCalendars', () => {
  it('asks for event calendars only, because iOS otherwise needs access to reminders', async () => {
    Calendar.getCalendars.mockResolvedValue([]);

    await createReader().listCalendars();

    expect(Calendar.getCalendars).toHaveBeenLastCalledWith('event');
  });

  it('marks a calendar as hidden only when it is reported invisible', async () => {
    Calendar.getCalendars.mockResolvedValue([
      { id: '1', title: 'Home', source: { name: 'iCloud' } },
      { id: '2', title: null, source: null, isVisible: false },
    ]);

    expect(await createReader().listCalendars()).toEqual([
      { id: '1', title: 'Home', accountName: 'iCloud', isHidden: false },
      { id: '2', title: '', accountName: null, isHidden: true },
    ]);
  });
});

describe('listEvents', () => {
  it('queries one calendar for the interval', async () => {
    await readEvent({});

    expect(Calendar.listEvents).toHaveBeenLastCalledWith(['1'], new Date(0), new Date(1000));
  });

  it('converts a timed event', async () => {
    expect(await readEvent({})).toEqual([
      {
        id: '7',
        title: 'Dentist',
        startMilliseconds: Date.UTC(2027, 0, 25, 20),
        endMilliseconds: Date.UTC(2027, 0, 25, 21),
        allDayRange: null,
      },
    ]);
  });

  it.each(['America/Los_Angeles', 'Asia/Tokyo'])(
    'keeps a one-day all-day event on its date in %s',
    async (timeZone) => {
      const start = toEpochMilliseconds('2027-01-25T00:00', IS_ANDROID ? 'UTC' : timeZone);
      const end = start + (IS_ANDROID ? 86_400_000 : 86_399_000);
      const dates = { startDate: new Date(start).toISOString(), endDate: new Date(end).toISOString() };

      const [event] = await readEvent({ allDay: true, ...dates }, timeZone);

      expect(event.allDayRange).toEqual({ startDate: '2027-01-25', endDate: '2027-01-25' });
    },
  );

  it.each(['٢٠٢٧-٠١-٢٥T٢٠:٠٠:٠٠.٠٠٠Z', '۲۰۲۷-۰۱-۲۵T۲۰:۰۰:۰۰.۰۰۰Z'])(
    'reads the timestamp %s',
    async (startDate) => {
      const [event] = await readEvent({ startDate });

      expect(event.startMilliseconds).toBe(Date.UTC(2027, 0, 25, 20));
    },
  );

  it('rejects a timestamp that it cannot read', async () => {
    await expect(readEvent({ endDate: 'unknown' })).rejects.toThrow('timestamp unknown');
  });

  it('gives an untitled event an empty title', async () => {
    expect(await readEvent({ title: null })).toMatchObject([{ title: '' }]);
  });

  it.each(['canceled', 'cancelled'])('skips an event with the status %s', async (status) => {
    expect(await readEvent({ status })).toEqual([]);
  });

  it('skips an event of another calendar', async () => {
    expect(await readEvent({ calendarId: '2' })).toEqual([]);
  });
});
