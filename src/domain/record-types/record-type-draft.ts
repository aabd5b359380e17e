import { countGraphemes, exceedsGraphemeCount } from '@/domain/text/graphemes';

import { createTypeNameKey, MAX_TYPE_NAME_LENGTH, MAX_UNIT_LENGTH, type RecordType } from './record-type';

/** The type editor's fields. `unit` and `emoji` keep their values while they do not apply. */
export interface RecordTypeDraft extends Pick<
  RecordType,
  'name' | 'kind' | 'markerKind' | 'color' | 'emoji'
> {
  unit: string;
}

export interface RecordTypeErrors {
  name?: 'empty' | 'too-long' | 'duplicate';
  unit?: 'too-long';
  emoji?: 'missing';
}

// A pictograph, a flag's regional indicator, or the keycap sign.
const EMOJI_CODE_POINT = /\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]|\u20e3/u;

export function isSingleEmoji(text: string): boolean {
  return countGraphemes(text) === 1 && EMOJI_CODE_POINT.test(text);
}

/** Pasted text can hold control characters, and SQLite on Android ends a string at NUL. */
function cleanLabel(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ').trim();
}

/** The values that are stored for `draft`. */
export function normalizeRecordTypeDraft(draft: RecordTypeDraft): Pick<RecordType, keyof RecordTypeDraft> {
  const { name, kind, unit, markerKind, color, emoji } = draft;
  return {
    name: cleanLabel(name),
    kind,
    unit: (kind === 'number' && cleanLabel(unit)) || null,
    markerKind,
    color,
    emoji: markerKind === 'emoji' ? emoji : null,
  };
}

function validateName(name: string, otherNames: readonly string[]): RecordTypeErrors['name'] {
  if (name === '') return 'empty';
  if (exceedsGraphemeCount(name, MAX_TYPE_NAME_LENGTH)) return 'too-long';
  const nameKey = createTypeNameKey(name);
  return otherNames.some((otherName) => createTypeNameKey(otherName) === nameKey) ? 'duplicate' : undefined;
}

/** Null when `draft` is valid. */
export function validateRecordTypeDraft(
  draft: RecordTypeDraft,
  otherNames: readonly string[],
): RecordTypeErrors | null {
  const { name, unit, markerKind, emoji } = normalizeRecordTypeDraft(draft);
  const errors: RecordTypeErrors = {
    name: validateName(name, otherNames),
    unit: exceedsGraphemeCount(unit ?? '', MAX_UNIT_LENGTH) ? 'too-long' : undefined,
    emoji: markerKind === 'emoji' && !isSingleEmoji(emoji ?? '') ? 'missing' : undefined,
  };
  return Object.values(errors).some(Boolean) ? errors : null;
}
