import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { Goal } from '@/domain/goals/goal';
import type { GoalProgress } from '@/domain/goals/goal-progress';
import { useFormat } from '@/i18n/localization-context';

export interface GoalText {
  /** "At least 3 times a week" */
  describeGoal(goal: Omit<Goal, 'typeId'>, unit: string | null): string;
  /** "2 of 3", or "1.5 of 2 l". */
  describeProgress(progress: GoalProgress, unit: string | null): string;
  /** "2/3", or "1.5/2 l". */
  abbreviateProgress(progress: GoalProgress, unit: string | null): string;
}

export function useGoalText(): GoalText {
  const { t } = useLingui();
  const format = useFormat();
  const formatTarget = ({ target, metric }: Omit<Goal, 'typeId'>, unit: string | null): string =>
    format.quantity(target, metric === 'total' ? unit : null);

  return {
    describeGoal: (goal, unit) => {
      const entryCount = goal.target;
      const amount =
        goal.metric === 'total'
          ? formatTarget(goal, unit)
          : t`${plural(entryCount, { one: '# time', other: '# times' })}`;
      const sentences = {
        'at-least': {
          day: t`At least ${amount} a day`,
          week: t`At least ${amount} a week`,
          month: t`At least ${amount} a month`,
        },
        'at-most': {
          day: t`At most ${amount} a day`,
          week: t`At most ${amount} a week`,
          month: t`At most ${amount} a month`,
        },
      };
      return sentences[goal.comparison][goal.interval];
    },
    describeProgress: (progress, unit) => {
      const amount = format.number(progress.amount);
      const total = formatTarget(progress.goal, unit);
      return t`${amount} of ${total}`;
    },
    abbreviateProgress: ({ goal, amount }, unit) => `${format.number(amount)}/${formatTarget(goal, unit)}`,
  };
}
