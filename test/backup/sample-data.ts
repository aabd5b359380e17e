import { getPhotoUri } from '@/services/directories';
import { buildEntry, buildRecordType } from '@test/builders';
import type { TestPlatform } from '@test/create-test-platform';
import type { SeedData } from '@test/seed-database';

export interface SampleData extends SeedData {
  /** The content of each photo file, by `photoPath`. */
  photos?: Record<string, Uint8Array>;
}

export async function writePhotos({ files }: TestPlatform, { photos = {} }: SampleData): Promise<void> {
  for (const [photoPath, bytes] of Object.entries(photos)) {
    await files.writeBytes(getPhotoUri(files, photoPath), bytes);
  }
}

/** Rows of every table that a backup holds: 3 types, 4 entries and 2 photos. */
export function buildFullSample(): Required<Omit<SampleData, 'holidays'>> {
  const walk = buildRecordType({ name: 'Walk' });
  const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg', emoji: '⚖️' });
  const cold = buildRecordType({ name: 'Erkältung', archivedAt: '2026-12-31T09:00:00.000Z' });
  const lakeWalk = buildEntry(walk, '2027-01-20', {
    time: '07:45',
    memo: 'Round the lake',
    photoPath: 'lake.jpg',
  });
  const source = {
    id: 'work-source',
    deviceCalendarId: '7',
    title: 'Work',
    color: '#3E7BFA',
    rangeStart: '2027-01-01',
    rangeEnd: '2027-12-31',
  };
  const event = { sourceId: source.id, start: '2027-01-25T00:00:00.000Z', end: '2027-01-26T00:00:00.000Z' };
  return {
    settings: {
      holidayCountry: 'DE',
      holidayRegion: 'BY',
      weekStart: 1,
      theme: 'dark',
      showExpectedDates: false,
    },
    recordTypes: [walk, weight, cold],
    goals: [{ typeId: walk.id, comparison: 'at-least', metric: 'count', target: 3, interval: 'week' }],
    entries: [
      buildEntry(cold, '2026-12-28', { endDate: '2027-01-03', memo: '"Fieber"\n38,5 °C 🤒' }),
      buildEntry(weight, '2027-01-19', { value: 65.125, photoPath: 'scale.jpg' }),
      lakeWalk,
      buildEntry(weight, '2027-01-21', { value: 0 }),
    ],
    reminders: [
      {
        id: 'walk-reminder',
        entryId: lakeWalk.id,
        fireAt: '2027-02-01T08:00',
        repeat: 'weekly',
        notificationId: 'notification-1',
        state: 'scheduled',
      },
    ],
    calendarSources: [source],
    importedEvents: [
      {
        ...event,
        id: 'event-1',
        deviceEventId: '1',
        title: 'Offsite',
        allDay: true,
        startDate: '2027-01-25',
        endDate: '2027-01-25',
      },
      {
        ...event,
        id: 'event-2',
        deviceEventId: '2',
        title: '',
        allDay: false,
        startDate: null,
        endDate: null,
      },
    ],
    photos: {
      // The bytes after the JPEG marker are a zip signature, at which some readers cut a file.
      'lake.jpg': Uint8Array.of(0xff, 0xd8, 0x50, 0x4b, 0x07, 0x08, 0x00, 0xff, 0xd9),
      'scale.jpg': Uint8Array.of(0xff, 0xd8, 0x01, 0x02, 0xff, 0xd9),
    },
  };
}

/** What a restore replaces. Its photo has the name of one in the full sample, and other bytes. */
export function buildCurrentSample(): SampleData {
  const coffee = buildRecordType({ name: 'Coffee' });
  return {
    recordTypes: [coffee],
    entries: [buildEntry(coffee, '2027-01-05', { photoPath: 'lake.jpg' })],
    photos: { 'lake.jpg': Uint8Array.of(9, 9, 9) },
  };
}
