import { createLocalTime, type LocalTime } from '@/domain/dates/local-time';

import { normalizeCellText } from './cell-text';
import type { CsvCell } from './csv-table';

const SECONDS_PER_DAY = 86_400;
// The markers of 12-hour clocks in lower case, without dots and spaces.
const AM_MARKERS = [
  'am',
  'a',
  'vorm',
  'dop',
  'öö',
  'πμ',
  'дп',
  'sa',
  'ص',
  'قظ',
  '午前',
  '上午',
  '凌晨',
  '清晨',
  '早上',
  '오전',
];
const PM_MARKERS = [
  'pm',
  'p',
  'nachm',
  'odp',
  'ös',
  'μμ',
  'пп',
  'ch',
  'م',
  'بظ',
  '午後',
  '下午',
  '中午',
  '傍晚',
  '晚上',
  '오후',
];
const CLOCK_TIME = /^(\D*)(\d{1,2})(?:\s?[:.h]\s?([0-5]\d)(?:[:.][0-5]\d(?:[.,]\d+)?)?)?(\D*)$/;
const DAY_FRACTION = /^0(?:[.,]\d+)?$/;

/** Reads `21:10`, `21.10`, `9:10:30 PM`, `9 pm` or `午後9:10`. Seconds are cut off. */
export function parseClockTime(text: string): LocalTime | null {
  const match = CLOCK_TIME.exec(normalizeCellText(text).toLowerCase());
  if (!match) return null;
  const [, prefix = '', hourText, minuteText, suffix = ''] = match;
  const hours = Number(hourText);
  const minutes = Number(minuteText ?? 0);
  const marker = (prefix + suffix).replace(/[\s.]/g, '');
  if (['', 'h', 'uhr'].includes(marker))
    return minuteText && hours < 24 ? createLocalTime(hours, minutes) : null;

  const isAfternoon = PM_MARKERS.includes(marker);
  if (hours > 12 || !(isAfternoon || AM_MARKERS.includes(marker))) return null;
  return createLocalTime((hours % 12) + (isAfternoon ? 12 : 0), minutes);
}

/** Spreadsheets store a time as a fraction of a day, so 0.75 is 18:00. */
export function convertDayFraction(fraction: number): LocalTime {
  const seconds = Math.min(Math.round(fraction * SECONDS_PER_DAY), SECONDS_PER_DAY - 1);
  return createLocalTime(Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60);
}

/** The time of each readable cell, by the cell's text. */
export function parseTimeColumn(cells: readonly CsvCell[]): Map<string, LocalTime> {
  // "0.25" is 00:25 on a Finnish clock and 06:00 as a fraction. A cell that can only be a fraction decides.
  const hasDayFractions = cells.some(({ text }) => /^0[.,]\d{3,}$/.test(text));
  const timesByText = new Map<string, LocalTime>();
  for (const { text } of cells) {
    const isFraction = hasDayFractions && DAY_FRACTION.test(text);
    const time = isFraction ? convertDayFraction(Number(text.replace(',', '.'))) : parseClockTime(text);
    if (time) timesByText.set(text, time);
  }
  return timesByText;
}
