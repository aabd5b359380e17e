import { addDays, getWeekday, type LocalDate } from '@/domain/dates/local-date';
import { createLocalTime, joinDateTime } from '@/domain/dates/local-time';
import type { Entry } from '@/domain/entries/entry';
import { type RecordType, TYPE_PALETTE } from '@/domain/record-types/record-type';
import { buildEntry, buildRecordType, createSequentialId } from '@test/builders';
import { createRandom, drawInteger, drawItem } from '@test/data/random';
import type { SeedData } from '@test/seed-database';

const DAY_COUNT = 548;
const WALK_MEMOS = ['Round the lake', 'To the market and back', 'Through the park with Sam'];
const HEADACHE_MEMOS = ['Behind the left eye', 'Took ibuprofen at noon', 'Gone after a nap'];

/** 18 months in which Wine raises Headache the next day, Walk raises Slept well, and Flea drops recur monthly. */
export function buildDemoScenario(today: LocalDate): SeedData {
  const random = createRandom(7);
  const walk = buildRecordType({ name: 'Walk', color: TYPE_PALETTE.green });
  const coffee = buildRecordType({ name: 'Coffee', color: TYPE_PALETTE.amber, emoji: '☕' });
  const headache = buildRecordType({ name: 'Headache', color: TYPE_PALETTE.red, emoji: '🤕' });
  const weight = buildRecordType({ name: 'Weight', color: TYPE_PALETTE.blue, kind: 'number', unit: 'kg' });
  const fleaDrops = buildRecordType({ name: 'Flea drops', color: TYPE_PALETTE.teal, emoji: '🐕' });
  const wine = buildRecordType({ name: 'Wine', color: TYPE_PALETTE.pink, emoji: '🍷' });
  const sleptWell = buildRecordType({ name: 'Slept well', color: TYPE_PALETTE.violet });
  const trip = buildRecordType({ name: 'Trip', color: TYPE_PALETTE.cyan });
  const cold = buildRecordType({ name: 'Cold', color: TYPE_PALETTE.orange });

  const entries: Entry[] = [];
  const addEntry = (recordType: RecordType, daysAgo: number, overrides: Partial<Entry> = {}): Entry => {
    const entry = buildEntry(recordType, addDays(today, -daysAgo), overrides);
    entries.push(entry);
    return entry;
  };
  const drawTime = (firstHour: number, lastHour: number): string =>
    createLocalTime(drawInteger(random, firstHour, lastHour), drawInteger(random, 0, 59));
  const drawMemo = (memos: string[]): string => (random() < 0.2 ? drawItem(random, memos) : '');
  const getWeight = (daysAgo: number): number =>
    Math.round((65 + daysAgo / 130 + Math.sin(daysAgo / 17) * 0.4 + random() * 0.4) * 10) / 10;

  let hadWineYesterday = false;
  for (let daysAgo = DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    const weekday = getWeekday(addDays(today, -daysAgo));
    const hasWalked = daysAgo <= 2 || random() < (weekday === 4 ? 0.85 : 0.5);
    if (hasWalked)
      addEntry(walk, daysAgo, {
        time: random() < 0.7 ? drawTime(7, 9) : drawTime(16, 19),
        memo: drawMemo(WALK_MEMOS),
      });
    if (hasWalked && random() < 0.15) addEntry(walk, daysAgo, { time: drawTime(19, 21) });
    if (random() < 0.6) addEntry(coffee, daysAgo, { time: drawTime(8, 10) });
    if (random() < (hadWineYesterday ? 0.55 : 0.09))
      addEntry(headache, daysAgo, { time: drawTime(9, 18), memo: drawMemo(HEADACHE_MEMOS) });
    if (random() < 0.4) addEntry(weight, daysAgo, { time: drawTime(6, 7), value: getWeight(daysAgo) });
    if (random() < (hasWalked ? 0.55 : 0.17)) addEntry(sleptWell, daysAgo);
    hadWineYesterday = random() < 0.18;
    if (hadWineYesterday) addEntry(wine, daysAgo, { time: drawTime(19, 22) });
  }
  for (let daysAgo = 25; daysAgo < DAY_COUNT; daysAgo += drawInteger(random, 28, 32))
    addEntry(fleaDrops, daysAgo, { time: drawTime(9, 11) });
  for (const daysAgo of [18, 95, 170, 301, 430])
    addEntry(trip, daysAgo, { endDate: addDays(today, 3 - daysAgo) });
  for (const daysAgo of [13, 120, 370]) addEntry(cold, daysAgo, { endDate: addDays(today, 5 - daysAgo) });
  for (const daysAgo of [2, 45, 110, 200])
    addEntry(weight, daysAgo, {
      time: '08:00',
      value: getWeight(daysAgo),
      photoPath: `${createSequentialId()}.jpg`,
    });

  addEntry(weight, 0, { time: '07:10', value: 65 });
  const morningWalk = addEntry(walk, 0, {
    time: '07:45',
    memo: 'Round the lake',
    photoPath: `${createSequentialId()}.jpg`,
  });
  addEntry(coffee, 0, { time: '09:02' });
  addEntry(walk, 0, { time: '18:20' });

  return {
    settings: { holidayCountry: 'US' },
    recordTypes: [walk, coffee, headache, weight, fleaDrops, wine, sleptWell, trip, cold],
    entries,
    goals: [{ typeId: walk.id, comparison: 'at-least', metric: 'count', target: 5, interval: 'week' }],
    reminders: [
      {
        id: createSequentialId(),
        entryId: morningWalk.id,
        fireAt: joinDateTime(addDays(today, 1), '07:30'),
        repeat: 'daily',
        notificationId: null,
        state: 'scheduled',
      },
    ],
  };
}
