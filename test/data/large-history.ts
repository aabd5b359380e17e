import { addDays, type LocalDate } from '@/domain/dates/local-date';
import { createLocalTime } from '@/domain/dates/local-time';
import type { Entry } from '@/domain/entries/entry';
import { type RecordType, TYPE_PALETTE } from '@/domain/record-types/record-type';
import { buildEntry, buildRecordType } from '@test/builders';

import { createRandom, drawInteger, drawItem } from './random';

const ENTRIES_PER_DAY = 100_000 / 3653;
const COUNT_TYPE_NAMES = [
  'Walk',
  'Coffee',
  'Headache',
  'Medication',
  'Reading',
  'Yoga',
  'Nap',
  'Snack',
  'Nausea',
  'Cycling',
  'Tea',
  'Stretching',
  'Dog walk',
  'Chores',
  'Journal',
];
const UNITS_BY_NUMBER_TYPE_NAME = { Weight: 'kg', Water: 'ml', Sleep: 'h', Pulse: 'bpm', Run: 'km' };
const MEMOS = [
  'Round the lake',
  'After lunch at the café',
  'Felt better by the evening',
  '公園を散歩した',
  'Bad night',
];

/**
 * `entryCount` entries of 20 types that end on `today`. The daily density is constant, so 100,000 entries
 * span ten years, and a shorter history equals the recent part of a longer one.
 */
export function generateLargeHistory(
  entryCount: number,
  today: LocalDate,
): { recordTypes: RecordType[]; entries: Entry[] } {
  const random = createRandom(1);
  const colors = Object.values(TYPE_PALETTE);
  const recordTypes = [
    ...COUNT_TYPE_NAMES.map((name) => ({ name })),
    ...Object.entries(UNITS_BY_NUMBER_TYPE_NAME).map(([name, unit]) => ({
      name,
      unit,
      kind: 'number' as const,
    })),
  ].map((fields, index) => buildRecordType({ ...fields, color: colors[(index * 5 + 4) % colors.length] }));

  const entries = Array.from({ length: entryCount }, (_, index) => {
    const recordType = drawItem(random, recordTypes);
    const startDate = addDays(today, -Math.floor(index / ENTRIES_PER_DAY));
    return buildEntry(recordType, startDate, {
      endDate: random() < 0.005 ? addDays(startDate, drawInteger(random, 1, 9)) : startDate,
      time: random() < 0.9 ? createLocalTime(drawInteger(random, 0, 23), drawInteger(random, 0, 59)) : null,
      value: recordType.kind === 'number' ? drawInteger(random, 500, 900) / 10 : null,
      memo: random() < 0.2 ? drawItem(random, MEMOS) : '',
    });
  });
  return { recordTypes, entries: entries.reverse() };
}
