import type { LocalDate } from '@/domain/dates/local-date';
import type { DecimalSeparator } from '@/domain/entries/parse-entry-value';

import type { RowLocation } from './parsed-import';

export const MAX_IMPORT_MEGABYTES = 25;
export const MAX_IMPORT_TYPE_COUNT = 1000;

/** `year-first` concerns only dates with a two-digit year, such as `26/01/31`. */
export type DateOrder = 'day-first' | 'month-first' | 'year-first';

/** Answers to the questions that a file's content leaves open. */
export interface ImportOptions {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

interface Ambiguity<Reading> {
  rowNumber: number;
  text: string;
  /** What `text` means under each value of the option. */
  readings: Reading[];
}

export type DateOrderAmbiguity = Ambiguity<{ dateOrder: DateOrder; date: LocalDate | null }> & {
  code: 'ambiguous-date-order';
};

export type DecimalSeparatorAmbiguity = Ambiguity<{ decimalSeparator: DecimalSeparator; value: number }> & {
  code: 'ambiguous-decimal-separator';
};

export type ImportProblem =
  | {
      code:
        | 'empty-file'
        | 'unknown-format'
        | 'not-utf-8'
        | 'damaged-archive'
        | 'file-too-large'
        | 'too-many-types';
    }
  | ({ code: 'unclosed-quote' } & RowLocation)
  | DateOrderAmbiguity
  | DecimalSeparatorAmbiguity;

function describeProblem(problem: ImportProblem): string {
  switch (problem.code) {
    case 'empty-file':
      return 'The file is empty';
    case 'unknown-format':
      return 'No header row of a supported format: expected the columns type and start_date, or a Daylio, Track & Graph or Loop export';
    case 'not-utf-8':
      return 'The file is not UTF-8 text';
    case 'damaged-archive':
      return 'The ZIP archive cannot be extracted';
    case 'file-too-large':
      return `The file exceeds ${MAX_IMPORT_MEGABYTES} MB`;
    case 'too-many-types':
      return `The file has more than ${MAX_IMPORT_TYPE_COUNT} types`;
    case 'unclosed-quote':
      return `Row ${problem.rowNumber} has an unclosed quote`;
    case 'ambiguous-date-order':
      return `Date "${problem.text}" in row ${problem.rowNumber} is ambiguous: set option dateOrder to ${problem.readings.map(({ dateOrder }) => dateOrder).join(' or ')}`;
    case 'ambiguous-decimal-separator':
      return `Value "${problem.text}" in row ${problem.rowNumber} is ambiguous: set option decimalSeparator to "." or ","`;
  }
}

/** The file as a whole is unreadable, or needs an `ImportOptions` member. */
export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem, options?: ErrorOptions) {
    super(describeProblem(problem), options);
    this.name = 'ImportError';
    this.problem = problem;
  }
}
