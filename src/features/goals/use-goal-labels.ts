import type { LocalDate } from '@/domain/dates/local-date';
import { useRecordTypes, useWeekStart } from '@/features/shared/app-state';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { loadGoalProgress } from '@/services/goals/load-goals';

import { useGoalText } from './use-goal-text';

export interface GoalLabel {
  /** "2/3" */
  text: string;
  /** "2 of 3, At least 3 times a week" */
  accessibilityLabel: string;
}

/** For each type with a goal, its chip's label for the day, week or month that holds `date`. */
export function useGoalLabels(date: LocalDate): Map<string, GoalLabel> {
  const weekStart = useWeekStart();
  const recordTypes = useRecordTypes();
  const { abbreviateProgress, describeGoal, describeProgress } = useGoalText();
  const { data = [] } = useServiceQuery(['goalProgress', date, weekStart], (context) =>
    loadGoalProgress(context, date, weekStart),
  );
  return new Map(
    data.map((progress) => {
      const { typeId } = progress.goal;
      const unit = recordTypes.find(({ id }) => id === typeId)?.unit ?? null;
      const accessibilityLabel = `${describeProgress(progress, unit)}, ${describeGoal(progress.goal, unit)}`;
      return [typeId, { text: abbreviateProgress(progress, unit), accessibilityLabel }];
    }),
  );
}
