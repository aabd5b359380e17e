import {
  addDays,
  countDaysBetween,
  countDaysInRange,
  type LocalDate,
  MAX_DATE,
} from '@/domain/dates/local-date';
import type { LocalTime } from '@/domain/dates/local-time';
import type { RecordType } from '@/domain/record-types/record-type';
import { findNextOccurrence, type ZonedTime } from '@/domain/reminders/occurrences';
import { isScheduleUnchanged, type Reminder, type ReminderSchedule } from '@/domain/reminders/reminder';
import { exceedsGraphemeCount } from '@/domain/text/graphemes';

import { type Entry, MAX_MEMO_LENGTH, MAX_PERIOD_DAYS } from './entry';
import {
  type DecimalSeparator,
  formatValueInput,
  parseEntryValue,
  type ValueErrorReason,
} from './parse-entry-value';

export interface EntryWithReminder {
  entry: Entry;
  reminder: Reminder | null;
}

/** The editor's fields as the user typed them. */
export interface EntryDraft {
  typeId: string | null;
  startDate: LocalDate;
  endDate: LocalDate;
  time: LocalTime | null;
  valueText: string;
  memo: string;
  photoPath: string | null;
  /** Null when the reminder is off. */
  reminder: ReminderSchedule | null;
}

/** A draft that passed validation. */
export type EntryInput = Omit<Entry, 'id' | 'createdAt' | 'updatedAt'> & {
  reminder: ReminderSchedule | null;
};

export interface EntryDraftErrors {
  type?: 'required';
  endDate?: 'before-start' | 'period-too-long';
  value?: ValueErrorReason;
  memo?: 'too-long';
  reminder?: 'in-past';
}

export type EntryValidationResult = { ok: true; input: EntryInput } | { ok: false; errors: EntryDraftErrors };

export interface EntryValidationOptions {
  recordTypes: readonly RecordType[];
  decimalSeparator: DecimalSeparator;
  now: ZonedTime;
  storedReminder: Reminder | null;
}

export function createEmptyDraft(date: LocalDate, typeId: string | null): EntryDraft {
  return {
    typeId,
    startDate: date,
    endDate: date,
    time: null,
    valueText: '',
    memo: '',
    photoPath: null,
    reminder: null,
  };
}

export function createDraftFromEntry(
  { entry, reminder }: EntryWithReminder,
  decimalSeparator: DecimalSeparator,
): EntryDraft {
  return {
    typeId: entry.typeId,
    startDate: entry.startDate,
    endDate: entry.endDate,
    time: entry.time,
    valueText: entry.value === null ? '' : formatValueInput(entry.value, decimalSeparator),
    memo: entry.memo,
    photoPath: entry.photoPath,
    reminder:
      reminder && reminder.state !== 'cancelled'
        ? { fireAt: reminder.fireAt, repeat: reminder.repeat }
        : null,
  };
}

export function hasDraftChanged(initial: EntryDraft, current: EntryDraft): boolean {
  // Edits spread the initial draft, so both have their keys in the same order.
  return JSON.stringify(initial) !== JSON.stringify(current);
}

/** A period keeps its end date while that is still after `startDate`, and otherwise keeps its length. */
export function changeStartDate(draft: EntryDraft, startDate: LocalDate): EntryDraft {
  const extraDayCount = Math.max(0, countDaysBetween(draft.startDate, draft.endDate));
  if (extraDayCount > 0 && startDate <= draft.endDate) return { ...draft, startDate };
  const endDate = addDays(startDate, extraDayCount);
  return { ...draft, startDate, endDate: endDate > MAX_DATE ? MAX_DATE : endDate };
}

function findEndDateError(draft: EntryDraft): EntryDraftErrors['endDate'] {
  if (draft.endDate < draft.startDate) return 'before-start';
  return countDaysInRange(draft) > MAX_PERIOD_DAYS ? 'period-too-long' : undefined;
}

function findReminderError(
  schedule: ReminderSchedule | null,
  { now, storedReminder }: EntryValidationOptions,
): EntryDraftErrors['reminder'] {
  // An entry stays editable after its reminder has passed.
  if (schedule === null || isScheduleUnchanged(storedReminder, schedule)) return undefined;
  return findNextOccurrence(schedule, now) === null ? 'in-past' : undefined;
}

export function validateEntryDraft(
  draft: EntryDraft,
  options: EntryValidationOptions,
): EntryValidationResult {
  const { valueText, ...fields } = draft;
  const recordType = options.recordTypes.find(({ id }) => id === draft.typeId);
  const parsedValue =
    recordType?.kind === 'number' ? parseEntryValue(valueText, options.decimalSeparator) : null;
  const memo = draft.memo.trim();
  const errors: EntryDraftErrors = {
    type: recordType ? undefined : 'required',
    endDate: findEndDateError(draft),
    value: parsedValue?.ok === false ? parsedValue.reason : undefined,
    memo: exceedsGraphemeCount(memo, MAX_MEMO_LENGTH) ? 'too-long' : undefined,
    reminder: findReminderError(draft.reminder, options),
  };
  if (!recordType || Object.values(errors).some(Boolean)) return { ok: false, errors };
  const value = parsedValue?.ok ? parsedValue.value : null;
  return { ok: true, input: { ...fields, typeId: recordType.id, value, memo } };
}
