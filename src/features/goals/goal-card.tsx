import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Goal } from '@/domain/goals/goal';
import type { GoalProgress } from '@/domain/goals/goal-progress';
import type { RecordType } from '@/domain/record-types/record-type';
import { useWeekStart } from '@/features/shared/app-state';
import { LoadErrorNotice } from '@/features/shared/load-error-notice';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { loadGoalHistory } from '@/services/goals/load-goals';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

import { useGoalText } from './use-goal-text';

function CurrentProgress({
  progress,
  recordType,
}: {
  progress: GoalProgress;
  recordType: RecordType;
}): ReactElement {
  const { t } = useLingui();
  const { describeProgress } = useGoalText();
  const { goal, amount, isMet } = progress;
  const intervalName = { day: t`Today`, week: t`This week`, month: t`This month` }[goal.interval];
  // A limit is not reported as met until its interval has ended.
  const isReached = goal.comparison === 'at-least' && isMet;
  const isExceeded = goal.comparison === 'at-most' && !isMet;
  const ratio = goal.target > 0 ? amount / goal.target : Number(isReached || isExceeded);
  return (
    <View accessible style={styles.section}>
      <View style={[layout.wrap, styles.texts]}>
        <Text variant="caption" tone={isExceeded ? 'danger' : 'secondaryText'} style={layout.shrink}>
          {[intervalName, isReached && t`Goal reached`, isExceeded && t`Over the limit`]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Text variant="subheading" style={layout.shrink}>
          {describeProgress(progress, recordType.unit)}
        </Text>
      </View>
      <Meter ratio={ratio} color={recordType.color} />
    </View>
  );
}

interface PastIntervalsProps {
  interval: Goal['interval'];
  past: readonly GoalProgress[];
  color: string;
}

function PastIntervals({ interval, past, color }: PastIntervalsProps): ReactElement {
  const { t } = useLingui();
  const { outline, surface } = useColors();
  const metCount = past.filter(({ isMet }) => isMet).length;
  const intervalCount = past.length;
  const summaries = {
    day: t`${plural(intervalCount, { one: `Met on ${metCount} of # day`, other: `Met on ${metCount} of the last # days` })}`,
    week: t`${plural(intervalCount, { one: `Met in ${metCount} of # week`, other: `Met in ${metCount} of the last # weeks` })}`,
    month: t`${plural(intervalCount, { one: `Met in ${metCount} of # month`, other: `Met in ${metCount} of the last # months` })}`,
  };
  return (
    <View style={styles.section}>
      <Text variant="caption" tone="secondaryText">
        {summaries[interval]}
      </Text>
      <View aria-hidden style={styles.marks}>
        {past.map(({ range, isMet }) => (
          <View key={range.startDate} style={styles.markSlot}>
            <View style={[styles.mark, layout.center, { backgroundColor: isMet ? color : outline }]}>
              {isMet && <Icon name="check-bold" size={14} color={surface} />}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Renders nothing when the type has no goal. */
export function GoalCard({ recordType }: { recordType: RecordType }): ReactElement | null {
  const weekStart = useWeekStart();
  const { describeGoal } = useGoalText();
  const {
    data: history,
    isError,
    refetch,
  } = useServiceQuery(['goalHistory', recordType.id, weekStart], (context) =>
    loadGoalHistory(context, recordType.id, weekStart),
  );
  if (isError) return <LoadErrorNotice onRetry={() => void refetch()} />;
  if (!history) return null;

  const { current, past } = history;
  return (
    <Card title={describeGoal(current.goal, recordType.unit)}>
      <CurrentProgress progress={current} recordType={recordType} />
      {past.length > 0 && (
        <PastIntervals interval={current.goal.interval} past={past} color={recordType.color} />
      )}
    </Card>
  );
}

const MARK_INSET = 2;

const styles = StyleSheet.create({
  section: { gap: SPACING.sm - 2 },
  texts: { justifyContent: 'space-between', alignItems: 'flex-end', rowGap: 0 },
  marks: { flexDirection: 'row', maxWidth: 420, marginHorizontal: -MARK_INSET },
  markSlot: { width: '8.33%', padding: MARK_INSET },
  mark: { aspectRatio: 1, borderRadius: RADIUS.round },
});
