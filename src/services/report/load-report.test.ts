import { MAX_REPORT_ENTRIES, MAX_REPORT_PHOTOS } from '@/domain/report/report-limits';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { loadReport } from './load-report';

const headache = buildRecordType({ name: 'Headache' });
const diary = buildRecordType({ name: 'Diary' });
const range = { startDate: '2026-12-10', endDate: '2027-01-31' };

async function loadHeadacheReport(entries, overrides = {}) {
  const context = await createTestContext({ recordTypes: [headache, diary], entries });
  return loadReport(context, { typeIds: [headache.id], range, includesPhotos: false, ...overrides }, 0);
}

function buildPhotoEntries(count) {
  return Array.from({ length: count }, (_, index) =>
    buildEntry(headache, '2027-01-05', { photoPath: `${index}.jpg` }),
  );
}

it('leaves out the types that were not chosen', async () => {
  const report = await loadHeadacheReport([buildEntry(diary, '2027-01-05')]);

  expect(JSON.stringify(report)).not.toMatch(new RegExp(`Diary|${diary.id}`));
});

it('includes both ends of the range and nothing beyond them', async () => {
  const dates = ['2026-12-09', '2026-12-10', '2027-01-31', '2027-02-01'];

  const { entries } = await loadHeadacheReport(dates.map((date) => buildEntry(headache, date)));

  expect(entries.map((entry) => entry.startDate)).toEqual(['2026-12-10', '2027-01-31']);
});

it('counts the days of an earlier period but not the period itself', async () => {
  const { summaries } = await loadHeadacheReport([
    buildEntry(headache, '2026-12-08', { endDate: '2026-12-12' }),
  ]);

  expect(summaries[0]).toMatchObject({ entryCount: 0, coveredDayCount: 3, longestStreakDays: 0 });
});

it('draws a period in each month that it covers', async () => {
  const { months } = await loadHeadacheReport([
    buildEntry(headache, '2026-12-31', { endDate: '2027-01-01' }),
  ]);

  expect(months.map((month) => month.weeks.flatMap((week) => week.bars).length)).toEqual([1, 1]);
});

it('calculates the streak and the interval from past dates in the range', async () => {
  const dates = ['2026-12-01', '2027-01-01', '2027-01-02', '2027-01-02', '2027-01-07', '2027-01-30'];

  const { summaries } = await loadHeadacheReport(dates.map((date) => buildEntry(headache, date)));

  expect(summaries[0]).toMatchObject({ longestStreakDays: 2, averageIntervalDays: 3 });
});

it('refuses a range of more than ten years', async () => {
  const longRange = { startDate: '2016-01-01', endDate: '2027-01-31' };

  await expect(loadHeadacheReport([], { range: longRange })).rejects.toMatchObject({ limit: 'years' });
});

it('refuses too many entries', async () => {
  const entries = Array.from({ length: MAX_REPORT_ENTRIES + 1 }, () => buildEntry(headache, '2027-01-05'));

  await expect(loadHeadacheReport(entries)).rejects.toMatchObject({ limit: 'entries' });
});

it('refuses too many photos', async () => {
  const report = loadHeadacheReport(buildPhotoEntries(MAX_REPORT_PHOTOS + 1), { includesPhotos: true });

  await expect(report).rejects.toMatchObject({ limit: 'photos' });
});

it('ignores the photo limit when photos are left out', async () => {
  const { entries } = await loadHeadacheReport(buildPhotoEntries(MAX_REPORT_PHOTOS + 1));

  expect(entries).toHaveLength(MAX_REPORT_PHOTOS + 1);
});
