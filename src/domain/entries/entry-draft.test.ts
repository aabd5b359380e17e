import { toEpochMilliseconds } from '@/domain/dates/local-time';
import { createZonedTime } from '@/domain/reminders/occurrences';
import { buildReminder } from '@test/build-reminder';
import { buildEntry, buildRecordType } from '@test/builders';

import { changeStartDate, createEmptyDraft, type EntryDraft, validateEntryDraft } from './entry-draft';

const walk = buildRecordType({ name: 'Walk' });
const weight = buildRecordType({ name: 'Weight', kind: 'number' });
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function buildDraft(overrides: Partial<EntryDraft>) {
  return { ...createEmptyDraft('2027-01-21', walk.id), ...overrides };
}

function validateFields(overrides: Partial<EntryDraft>, storedReminder = null) {
  return validateEntryDraft(buildDraft(overrides), {
    recordTypes: [walk, weight],
    decimalSeparator: '.',
    now: createZonedTime(toEpochMilliseconds('2027-01-21T18:30', 'UTC'), 'UTC'),
    storedReminder,
  });
}

describe('validateEntryDraft', () => {
  it('requires a type', () => {
    expect(validateFields({ typeId: null })).toMatchObject({ errors: { type: 'required' } });
  });

  it('refuses an end date before the start date', () => {
    expect(validateFields({ endDate: '2027-01-20' })).toMatchObject({ errors: { endDate: 'before-start' } });
  });

  it('accepts a period of 366 days', () => {
    expect(validateFields({ endDate: '2028-01-21' }).ok).toBe(true);
  });

  it('refuses a period of 367 days', () => {
    expect(validateFields({ endDate: '2028-01-22' })).toMatchObject({
      errors: { endDate: 'period-too-long' },
    });
  });

  it('requires a value for a number type', () => {
    expect(validateFields({ typeId: weight.id })).toMatchObject({ errors: { value: 'empty' } });
  });

  it('accepts zero as a value', () => {
    expect(validateFields({ typeId: weight.id, valueText: '0' })).toMatchObject({ input: { value: 0 } });
  });

  it('ignores the value text for a count type', () => {
    expect(validateFields({ valueText: '65' })).toMatchObject({ input: { value: null } });
  });

  it('keeps a joined emoji at the memo limit whole', () => {
    const memo = 'a'.repeat(1999) + FAMILY_EMOJI;

    expect(validateFields({ memo })).toMatchObject({ input: { memo } });
  });

  it('refuses a memo of 2,001 graphemes', () => {
    expect(validateFields({ memo: 'a'.repeat(2001) })).toMatchObject({ errors: { memo: 'too-long' } });
  });

  it('refuses a one-time reminder at the current minute', () => {
    const result = validateFields({ reminder: { fireAt: '2027-01-21T18:30', repeat: 'none' } });

    expect(result).toMatchObject({ errors: { reminder: 'in-past' } });
  });

  it('accepts a repeating reminder that started in the past', () => {
    expect(validateFields({ reminder: { fireAt: '2027-01-01T09:00', repeat: 'daily' } }).ok).toBe(true);
  });

  it('accepts a passed reminder that the user did not change', () => {
    const stored = buildReminder(buildEntry(walk, '2027-01-21'), '2027-01-20T09:00', { state: 'fired' });

    expect(validateFields({ reminder: { fireAt: '2027-01-20T09:00', repeat: 'none' } }, stored).ok).toBe(
      true,
    );
  });
});

describe('changeStartDate', () => {
  it.each(['2027-01-10', '2027-01-25'])('keeps a single day a single day on %s', (date) => {
    expect(changeStartDate(buildDraft({}), date).endDate).toBe(date);
  });

  it('keeps the end date of a period', () => {
    expect(changeStartDate(buildDraft({ endDate: '2027-01-24' }), '2027-01-19').endDate).toBe('2027-01-24');
  });

  it('keeps the length of a period that moves past its end date', () => {
    expect(changeStartDate(buildDraft({ endDate: '2027-01-24' }), '2027-02-01').endDate).toBe('2027-02-04');
  });
});
