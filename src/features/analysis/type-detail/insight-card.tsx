import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { addMonths, getYearMonth } from '@/domain/dates/year-month';
import { useToday } from '@/features/shared/app-state';
import { useFormat } from '@/i18n/localization-context';
import type { TypeMonth } from '@/services/analysis/load-type-month';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { useTint } from '@/ui/theme';

/** The two clauses of the insight: the month's count, and its difference from the month before. */
function useInsightClauses({ month, entryCount, previousEntryCount }: TypeMonth): [string, string] {
  const { t } = useLingui();
  const format = useFormat();
  const isCurrentMonth = month === getYearMonth(useToday());
  const difference = Math.abs(entryCount - previousEntryCount);

  if (isCurrentMonth) {
    const countClause = t`${plural(entryCount, { one: '# time this month', other: '# times this month' })}`;
    if (difference === 0) return [countClause, t`same as last month`];
    return [
      countClause,
      entryCount > previousEntryCount
        ? t`${plural(difference, { one: '# more than last month', other: '# more than last month' })}`
        : t`${plural(difference, { one: '# fewer than last month', other: '# fewer than last month' })}`,
    ];
  }

  const monthName = format.month(month, 'long');
  const previousMonthName = format.month(addMonths(month, -1), 'long');
  const countClause = t`${plural(entryCount, { one: `# time in ${monthName}`, other: `# times in ${monthName}` })}`;
  if (difference === 0) return [countClause, t`same as in ${previousMonthName}`];
  return [
    countClause,
    entryCount > previousEntryCount
      ? t`${plural(difference, { one: `# more than in ${previousMonthName}`, other: `# more than in ${previousMonthName}` })}`
      : t`${plural(difference, { one: `# fewer than in ${previousMonthName}`, other: `# fewer than in ${previousMonthName}` })}`,
  ];
}

export function InsightCard({ color, typeMonth }: { color: string; typeMonth: TypeMonth }): ReactElement {
  return (
    <Card style={{ backgroundColor: useTint(color) }}>
      <Text variant="subheading">{useInsightClauses(typeMonth).join(' · ')}</Text>
    </Card>
  );
}
