import { buildRecordType } from '@test/builders';

import { createDailySeries } from './daily-series';

function buildGroup(startDate, endDate, totals = {}) {
  return { typeId: 'type', startDate, endDate, entryCount: 1, sumThousandths: 0, ...totals };
}

it('counts a period on each of its days', () => {
  const groups = [buildGroup('2027-01-01', '2027-01-03'), buildGroup('2027-01-02', '2027-01-02')];

  const { valuesByDate } = createDailySeries(buildRecordType(), groups);

  expect(Object.fromEntries(valuesByDate)).toEqual({ '2027-01-01': 1, '2027-01-02': 2, '2027-01-03': 1 });
});

it('averages the numbers of a day', () => {
  const groups = [buildGroup('2027-01-01', '2027-01-01', { entryCount: 2, sumThousandths: 131_000 })];

  const { valuesByDate } = createDailySeries(buildRecordType({ kind: 'number' }), groups);

  expect(Object.fromEntries(valuesByDate)).toEqual({ '2027-01-01': 65.5 });
});
