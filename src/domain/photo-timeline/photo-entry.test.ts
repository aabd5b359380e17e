import { buildEntry, buildRecordType } from '@test/builders';

import { calculatePhotoDifference } from './photo-entry';

const rash = buildRecordType({ name: 'Rash' });
const weight = buildRecordType({ name: 'Weight', kind: 'number' });

it('counts the days between two entries across a leap day', () => {
  const difference = calculatePhotoDifference(buildEntry(rash, '2024-02-28'), buildEntry(rash, '2024-03-01'));

  expect(difference).toEqual({ dayCount: 2, valueChange: null });
});

it('subtracts values without a floating-point error', () => {
  const earlier = buildEntry(weight, '2027-01-01', { value: 0.3 });
  const later = buildEntry(weight, '2027-01-02', { value: 0.1 });

  expect(calculatePhotoDifference(earlier, later).valueChange).toBe(-0.2);
});
