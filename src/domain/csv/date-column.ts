import {
  addDays,
  countDaysBetween,
  createLocalDate,
  isLocalDate,
  type LocalDate,
} from '@/domain/dates/local-date';
import type { LocalTime } from '@/domain/dates/local-time';
import { type DateOrder, ImportError } from '@/domain/import/import-error';

import { normalizeCellText } from './cell-text';
import { type CsvCell, listDistinctCells } from './csv-table';
import { createMonthNameReader } from './month-names';
import { convertDayFraction, parseClockTime } from './time-column';

/** A cell holds a date, or a date and a time. */
export interface CellDate {
  date: LocalDate;
  time: LocalTime | null;
}

/** The date that a text means under each order, or null where that date does not exist. */
type DateReadings = Record<DateOrder, LocalDate | null>;

interface DateTextCell extends CsvCell {
  readings: DateReadings;
}

const SERIAL_DATE_EPOCH = '1899-12-30';
const TWO_DIGIT_YEAR_PIVOT = 50;
const SERIAL_DATE_TIME = /^(\d{5})[.,](\d+)$/;
const DATE_AND_TIME = /^(.{5,}?\d[.日일]?)(?:T|,? +)(\D{0,6}\d{1,2}:\d.*)$/;
const UTC_OFFSET = /\s*(?:Z|UTC|(?:UTC|GMT)?[+-]\d{2}(?::?\d{2}){0,2})(?:\[.+\])?$/;
// Chinese, Japanese, Korean and Vietnamese mark a month number with a word.
const MARKED_MONTH = /(\d{1,2})\s*[月월]|(?:tháng|thg)\s*(\d{1,2})/i;
const MAX_DATE_TEXT_LENGTH = 64;

function createDate(yearText = '', month: string | number = '', day = ''): LocalDate | null {
  const century = Number(yearText) < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const date = createLocalDate(year, Number(month), Number(day));
  return isLocalDate(date) ? date : null;
}

function createFixedReadings(date: LocalDate | null): DateReadings {
  return { 'day-first': date, 'month-first': date, 'year-first': date };
}

function readDateText(text: string, readMonthName: (text: string) => number | null): DateReadings {
  if (/^\d{5}$/.test(text)) {
    const date = addDays(SERIAL_DATE_EPOCH, Number(text));
    return createFixedReadings(isLocalDate(date) ? date : null);
  }
  if (/^\d{8}$/.test(text))
    return createFixedReadings(createDate(text.slice(0, 4), text.slice(4, 6), text.slice(6)));

  const markedMonth = MARKED_MONTH.exec(text);
  const numbers = text.replace(MARKED_MONTH, ' ').match(/\d+/g) ?? [];
  const [first = '', second = '', third] = numbers;
  if (numbers.length === 2) {
    const month = markedMonth ? (markedMonth[1] ?? markedMonth[2]) : readMonthName(text);
    const isYearFirst = first.length === 4 || /\d\s*[年년]/.test(text);
    const [year, day] = isYearFirst ? [first, second] : [second, first];
    return createFixedReadings(month ? createDate(year, month, day) : null);
  }
  if (numbers.length !== 3 || markedMonth) return createFixedReadings(null);
  if (first.length === 4) return createFixedReadings(createDate(first, second, third));
  return {
    'day-first': createDate(third, second, first),
    'month-first': createDate(third, first, second),
    'year-first': createDate(first, second, third),
  };
}

/** The time is taken as written, without its UTC offset. Null when the time is unreadable. */
function splitDateAndTime(cellText: string): { dateText: string; time: LocalTime | null } | null {
  if (cellText.length > MAX_DATE_TEXT_LENGTH) return null;
  const text = normalizeCellText(cellText);
  const [, serialDay, serialFraction] = SERIAL_DATE_TIME.exec(text) ?? [];
  if (serialDay) return { dateText: serialDay, time: convertDayFraction(Number(`0.${serialFraction}`)) };

  const [, dateText, timeText] = DATE_AND_TIME.exec(text) ?? [];
  if (!dateText || !timeText) return { dateText: text, time: null };
  const time = parseClockTime(timeText.replace(UTC_OFFSET, ''));
  return time ? { dateText, time } : null;
}

function listDates(cells: readonly DateTextCell[], dateOrder: DateOrder): LocalDate[] {
  return cells.flatMap(({ readings }) => readings[dateOrder] ?? []);
}

function measureSpanDays(dates: LocalDate[]): number {
  const [firstDate] = dates.sort();
  return firstDate ? countDaysBetween(firstDate, dates.at(-1) ?? firstDate) : 0;
}

/** An order is possible when it reads every cell that any order reads. */
function listPossibleOrders(cells: readonly DateTextCell[]): DateOrder[] {
  const commonOrders: DateOrder[] = ['day-first', 'month-first'];
  const readableCells = cells.filter(({ readings }) => commonOrders.some((order) => readings[order]));
  const isPossible = (order: DateOrder): boolean => readableCells.every(({ readings }) => readings[order]);
  const possibleOrders = commonOrders.filter(isPossible);
  // Rows that contradict each other leave both orders open.
  const orders = possibleOrders.length > 0 ? possibleOrders : commonOrders;

  // Most of `31/01/26` and its like are valid year-first too, but that reading scatters them over decades.
  const yearFirstSpanDays = measureSpanDays(listDates(cells, 'year-first'));
  const isYearFirstPossible =
    isPossible('year-first') &&
    orders.every((order) => 2 * yearFirstSpanDays < measureSpanDays(listDates(cells, order)));
  return isYearFirstPossible ? [...orders, 'year-first'] : orders;
}

function detectDateOrder(cells: readonly DateTextCell[]): DateOrder {
  const dependentCells = cells.filter(({ readings }) => new Set(Object.values(readings)).size > 1);
  const orders = listPossibleOrders(dependentCells);
  const ambiguousCells = dependentCells.filter(
    ({ readings }) => new Set(orders.map((order) => readings[order])).size > 1,
  );
  const example =
    ambiguousCells.find(({ readings }) => orders.every((order) => readings[order])) ?? ambiguousCells[0];
  if (!example) return orders[0] ?? 'day-first';
  throw new ImportError({
    code: 'ambiguous-date-order',
    rowNumber: example.rowNumber,
    text: example.text,
    readings: orders.map((dateOrder) => ({ dateOrder, date: example.readings[dateOrder] })),
  });
}

/**
 * The date of each readable cell, by the cell's text. Without `dateOrder` the whole column decides the order,
 * and an ImportError is thrown when it does not.
 */
export function parseDateColumn(cells: readonly CsvCell[], dateOrder?: DateOrder): Map<string, CellDate> {
  const splitCells = cells.flatMap(({ rowNumber, text }) => {
    const parts = splitDateAndTime(text);
    return parts ? [{ rowNumber, text, dateText: parts.dateText, time: parts.time }] : [];
  });
  const dateCells = listDistinctCells(splitCells, ({ dateText }) => dateText);
  const readMonthName = createMonthNameReader(
    dateCells
      .map(({ text }) => text)
      .filter((text) => text.match(/\d+/g)?.length === 2 && !MARKED_MONTH.test(text)),
  );
  const readCells = dateCells.map((cell) => ({ ...cell, readings: readDateText(cell.text, readMonthName) }));
  const order = dateOrder ?? detectDateOrder(readCells);
  const datesByDateText = new Map(readCells.map(({ text, readings }) => [text, readings[order]]));

  const datesByText = new Map<string, CellDate>();
  for (const { text, dateText, time } of splitCells) {
    const date = datesByDateText.get(dateText);
    if (date) datesByText.set(text, { date, time });
  }
  return datesByText;
}
