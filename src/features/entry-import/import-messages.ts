import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ImportFormat, RejectionReason, ShorteningReason } from '@/domain/import/parsed-import';

export const APP_NAMES: Record<ImportFormat, string> = {
  daylio: 'Daylio',
  loop: 'Loop Habit Tracker',
  'track-and-graph': 'Track & Graph',
  'pattern-calendar': 'Pattern Calendar',
};

export const REASON_MESSAGES: Record<RejectionReason | ShorteningReason, MessageDescriptor> = {
  'extra-cells': msg`More cells than the header has`,
  'invalid-quotes': msg`A quotation mark is out of place`,
  'missing-type': msg`The name is missing`,
  'invalid-kind': msg({
    message: 'The kind must be “count” or “number”',
    comment: 'Keep "count" and "number" in English: they are words in a CSV file.',
  }),
  'invalid-date': msg`The date can't be read`,
  'invalid-time': msg`The time can't be read`,
  'end-before-start': msg`It ends before it starts`,
  'period-too-long': msg`It lasts longer than 366 days`,
  'missing-value': msg`The value is missing`,
  'invalid-value': msg`The value can't be read`,
  'value-out-of-range': msg`The value is beyond one million`,
  'value-for-count-type': msg`A count type can't have a value`,
  'invalid-scale': msg({
    message: "A scale can't be read",
    comment: 'A rating in the Daylio app, such as "Stress: 3/5".',
  }),
  'note-without-entry': msg`A note on a day with no entry`,
  'name-too-long': msg`The name is cut to 30 characters`,
  'unit-too-long': msg`The unit is cut to 10 characters`,
  'memo-too-long': msg`The memo is cut to 2,000 characters`,
};
