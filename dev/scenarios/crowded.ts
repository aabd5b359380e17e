import { addDays, type LocalDate } from '@/domain/dates/local-date';
import { createLocalTime } from '@/domain/dates/local-time';
import { MAX_MEMO_LENGTH } from '@/domain/entries/entry';
import { TYPE_PALETTE } from '@/domain/record-types/record-type';
import { buildEntry, buildRecordType } from '@test/builders';
import type { SeedData } from '@test/seed-database';

const EMOJIS = ['💊', '🐕', '☕', '🧘🏽‍♀️', '🇳🇿'];
const LONGEST_MEMO = 'A long day with a great deal to write down. '.repeat(50).slice(0, MAX_MEMO_LENGTH);

/** 40 types with 30-character names. Today and the day three days ago each have 9 entries and 5 periods. */
export function buildCrowdedScenario(today: LocalDate): SeedData {
  const colors = Object.values(TYPE_PALETTE);
  const recordTypes = Array.from({ length: 40 }, (_, index) =>
    buildRecordType({
      name: `Evening physiotherapy round ${index + 10}`,
      color: colors[(index * 5) % colors.length],
      emoji: index % 3 === 1 ? EMOJIS[index % EMOJIS.length] : null,
      ...(index % 4 === 0 && { kind: 'number', unit: 'milligrams' }),
    }),
  );
  const dayEntries = [today, addDays(today, -3)].flatMap((date) =>
    recordTypes.slice(0, 9).map((recordType, index) =>
      buildEntry(recordType, date, {
        time: createLocalTime(8 + index, 15),
        memo: index % 2 === 0 ? LONGEST_MEMO : '',
        value: recordType.kind === 'number' ? -999_999.999 : null,
      }),
    ),
  );
  const periods = recordTypes
    .slice(9, 14)
    .map((recordType, index) =>
      buildEntry(recordType, addDays(today, -3 - index * 2), { endDate: addDays(today, index) }),
    );
  return { settings: { holidayCountry: 'US' }, recordTypes, entries: [...dayEntries, ...periods] };
}
