// Daylio's oldest exports and spreadsheets spell months in the language of the device.
const MONTH_NAME_LOCALES =
  'en de fr es it pt nl pl ru uk cs sk sl hr sr sr-Latn bg ro hu el tr sv da nb fi et lt lv ca id ms th hi bn ar fa he'.split(
    ' ',
  );
const MONTH_FORMATS: Intl.DateTimeFormatOptions[] = [
  { month: 'long' },
  { month: 'short' },
  // Slavic languages, Greek and Finnish inflect the month after a day.
  { month: 'long', day: 'numeric' },
];
const MIN_ABBREVIATION_LENGTH = 3;

/** Twelve lists, each with the spellings of one month. */
type MonthNames = string[][];

const monthNamesByLocale = new Map<string, MonthNames>();

function listWords(text: string): string[] {
  // "İ" would become "i" and a combining dot.
  return (
    text
      .normalize('NFC')
      .replace(/İ/g, 'i')
      .toLowerCase()
      .match(/[\p{L}\p{M}]+/gu) ?? []
  );
}

function getMonthNames(locale: string): MonthNames {
  let monthNames = monthNamesByLocale.get(locale);
  if (!monthNames) {
    const formatters = MONTH_FORMATS.map(
      (format) => new Intl.DateTimeFormat(locale, { ...format, calendar: 'gregory', timeZone: 'UTC' }),
    );
    monthNames = Array.from({ length: 12 }, (_, monthIndex) =>
      formatters.flatMap((formatter) => listWords(formatter.format(Date.UTC(2001, monthIndex, 15)))),
    );
    monthNamesByLocale.set(locale, monthNames);
  }
  return monthNames;
}

/** A word that fits several months, such as Spanish "de", names none. */
function findMonth(words: readonly string[], monthNames: MonthNames): number | null {
  const months = new Set<number>();
  for (const word of words) {
    const isSpelling = (name: string): boolean =>
      word.length < MIN_ABBREVIATION_LENGTH ? name === word : name.startsWith(word);
    const [month, otherMonth] = monthNames.flatMap((names, index) =>
      names.some(isSpelling) ? [index + 1] : [],
    );
    if (month && !otherMonth) months.add(month);
  }
  return months.size === 1 ? ([...months][0] ?? null) : null;
}

/**
 * Returns a function that gives the month, 1 to 12, that one of `texts` names. The whole column decides the language,
 * because "listopada" is November in Polish and October in Croatian. A name that stays ambiguous gives null.
 */
export function createMonthNameReader(texts: readonly string[]): (text: string) => number | null {
  const createPhrase = (text: string): string => listWords(text).join(' ');
  const phrases = [...new Set(texts.map(createPhrase))].filter((phrase) => phrase !== '');
  const readPhrases = (locale: string): (number | null)[] =>
    phrases.map((phrase) => findMonth(phrase.split(' '), getMonthNames(locale)));
  const countMonths = (months: readonly (number | null)[]): number => months.filter(Boolean).length;

  // Formatters are slow to construct on Android, so a column in English does not load the other languages.
  const englishReading = readPhrases('en');
  const readings = englishReading.includes(null) ? MONTH_NAME_LOCALES.map(readPhrases) : [englishReading];
  const bestCount = Math.max(...readings.map(countMonths));
  const bestReadings = readings.filter((reading) => countMonths(reading) === bestCount);

  const monthsByPhrase = new Map(
    phrases.map((phrase, index) => {
      const [month, otherMonth] = new Set(bestReadings.map((reading) => reading[index]).filter(Boolean));
      return [phrase, otherMonth ? null : month];
    }),
  );
  return (text) => monthsByPhrase.get(createPhrase(text)) ?? null;
}
