import { normalizeCellText } from './cell-text';

export interface DaylioScale {
  name: string;
  /** The name of the step, as in `Moderate 3/5`. */
  label: string;
  /** Minutes for a duration. */
  numberText: string;
  unit: string;
}

const DURATION = /^(\d+):([0-5]\d)$/;
const RATING = /^(?:(.+)\s)?([\u2212-]?\d[\d.,]*)\s?\/\s?[\u2212-]?\d[\d.,]*(\D*)$/;
const QUANTITY = /^([\u2212-]?\d[\d.,\s]*)(\D*)$/;

/** Reads `Sleep Quality: 8/10 points`, `Sleep Time: 8:00`, `Stress: Moderate 3/5` or `Water: 1.5 l`. */
export function parseDaylioScale(text: string): DaylioScale | null {
  // A name can contain ": ". Daylio's own colon precedes a no-break space, unless a re-save replaced it.
  const colonIndex = text.includes(':\u00a0') ? text.indexOf(':\u00a0') : text.search(/:\s/);
  if (colonIndex < 1) return null;
  const name = text.slice(0, colonIndex);
  const reading = normalizeCellText(text.slice(colonIndex + 1));

  const [, hours, minutes] = DURATION.exec(reading) ?? [];
  if (hours)
    return { name, label: '', numberText: String(Number(hours) * 60 + Number(minutes)), unit: 'min' };

  const [, label = '', rating, ratingUnit = ''] = RATING.exec(reading) ?? [];
  if (rating) return { name, label, numberText: rating, unit: ratingUnit };

  const [, quantity, unit = ''] = QUANTITY.exec(reading) ?? [];
  return quantity ? { name, label: '', numberText: quantity.trim(), unit } : null;
}
