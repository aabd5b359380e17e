import * as v from 'valibot';

import { isLocalDate } from '@/domain/dates/local-date';
import { isLocalTime, joinDateTime, splitDateTime } from '@/domain/dates/local-time';
import { exceedsGraphemeCount } from '@/domain/text/graphemes';

import { InvalidBackupError, type InvalidBackupReason } from './backup-errors';

const TIMESTAMP = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/;

type StringSchema = v.GenericSchema<string>;

// One `custom` schema validates faster than a `pipe`, which matters for the fields of 100,000 entries.
function createStringSchema(description: string, isValid: (text: string) => boolean): StringSchema {
  return v.custom<string>((input) => typeof input === 'string' && isValid(input), `expected ${description}`);
}

function isLocalDateTime(text: string): boolean {
  const { date, time } = splitDateTime(text);
  return isLocalDate(date) && isLocalTime(time) && text === joinDateTime(date, time);
}

export const IdSchema = createStringSchema('an id', (text) => text !== '');
export const LocalDateSchema = createStringSchema('a date from 1900 to 2199', isLocalDate);
export const LocalTimeSchema = createStringSchema('a time', isLocalTime);
export const LocalDateTimeSchema = createStringSchema('a date and time', isLocalDateTime);
export const TimestampSchema = createStringSchema('a UTC timestamp', (text) => TIMESTAMP.test(text));
export const ColorSchema = createStringSchema('a hex colour', (text) => /^#[\da-f]{6}$/i.test(text));
export const FileNameSchema = createStringSchema('a file name', (text) => /^[\w-]+\.\w+$/.test(text));

export function createTextSchema(maxLength: number): StringSchema {
  return createStringSchema(
    `at most ${maxLength} characters`,
    (text) => !exceedsGraphemeCount(text, maxLength),
  );
}

/** Unknown keys are dropped from the result. */
export function parseWithSchema<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  reason: InvalidBackupReason,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new InvalidBackupError(reason, `${v.getDotPath(issue) ?? 'root'}: ${issue.message}`);
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InvalidBackupError('damaged-content', String(error));
  }
}
