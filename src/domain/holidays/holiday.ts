import type { LocalDate } from '@/domain/dates/local-date';

export interface Holiday {
  date: LocalDate;
  name: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  region: string | null;
}
