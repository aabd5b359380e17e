import { msg } from '@lingui/core/macro';

import type { DayLayout, Mark } from '@/domain/calendar/month-layout';
import { groupBy } from '@/domain/collections/group-by';
import type { LocalDate } from '@/domain/dates/local-date';
import type { Localization } from '@/i18n/localization';

interface DayDescription {
  day: DayLayout;
  /** The bars that cover the day. */
  bars: readonly Mark[];
  today: LocalDate;
}

/** A day cell's label, such as "Friday, January 1, 2027, New Year's Day, Walk ×2". */
export function describeDay({ day, bars, today }: DayDescription, { i18n, format }: Localization): string {
  const describeMark = ({ source, label: typeName }: Mark): string =>
    source === 'expected' ? i18n._(msg`${typeName} expected`) : typeName;
  const markLabels = Array.from(groupBy([...day.marks, ...bars], describeMark), ([label, marks]) =>
    marks.length > 1 ? `${label} ×${marks.length}` : label,
  );
  return [
    format.date(day.date, 'full'),
    ...(day.date === today ? [i18n._(msg`Today`)] : []),
    ...day.holidayNames,
    ...markLabels,
  ].join(', ');
}
