import { type LocalDate, toEpochDay } from '@/domain/dates/local-date';

import { selectPastDates } from './past-dates';

export interface Streaks {
  /** The run that ends today or yesterday, otherwise 0. */
  currentStreakDays: number;
  longestStreakDays: number;
}

/** `dates` are distinct and ascending. Those after `today` are ignored. */
export function calculateStreaks(dates: readonly LocalDate[], today: LocalDate): Streaks {
  let previousEpochDay = -Infinity;
  let streakDays = 0;
  let longestStreakDays = 0;
  for (const date of selectPastDates(dates, today)) {
    const epochDay = toEpochDay(date);
    streakDays = epochDay === previousEpochDay + 1 ? streakDays + 1 : 1;
    if (streakDays > longestStreakDays) longestStreakDays = streakDays;
    previousEpochDay = epochDay;
  }
  const isCurrent = previousEpochDay >= toEpochDay(today) - 1;
  return { currentStreakDays: isCurrent ? streakDays : 0, longestStreakDays };
}
