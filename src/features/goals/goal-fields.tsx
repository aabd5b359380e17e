import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ABSOLUTE_VALUE } from '@/domain/entries/entry';
import {
  getDraftMetric,
  type GoalDraft,
  type GoalErrorReason,
  parseGoalDraft,
} from '@/domain/goals/goal-draft';
import type { RecordKind } from '@/domain/record-types/record-type';
import { useLocalization } from '@/i18n/localization-context';
import { RowGroup } from '@/ui/card';
import { layout } from '@/ui/layout';
import { ToggleRow } from '@/ui/list-row';
import { type Option, SegmentedControl } from '@/ui/segmented-control';
import { TextField } from '@/ui/text-field';
import { SPACING } from '@/ui/tokens';
import { ValueField } from '@/ui/value-field';

import { useGoalText } from './use-goal-text';

interface GoalFieldsProps {
  draft: GoalDraft;
  kind: RecordKind;
  unit: string | null;
  /** The reason from `parseGoalDraft`, once it should be shown. */
  error: GoalErrorReason | null;
  onChange: (draft: GoalDraft) => void;
}

function TargetField({ draft, kind, unit, error, onChange }: GoalFieldsProps): ReactElement {
  const { t } = useLingui();
  const { format } = useLocalization();
  const field = {
    label: t({ message: 'Target', comment: 'The number that a goal aims for' }),
    value: draft.targetText,
    returnKeyType: 'done' as const,
    onChangeText: (targetText: string) => onChange({ ...draft, targetText }),
  };
  const isCountError = error === 'not-a-count' || error === 'zero-minimum';
  if (getDraftMetric(draft, kind) === 'total') {
    return <ValueField {...field} suffix={unit} errorReason={isCountError ? null : error} />;
  }
  const minimum = format.number(draft.comparison === 'at-least' ? 1 : 0);
  const maximum = format.number(MAX_ABSOLUTE_VALUE);
  return (
    <TextField
      {...field}
      keyboardType="number-pad"
      error={error && t`Enter a whole number from ${minimum} to ${maximum}.`}
    />
  );
}

/** The goal section of the type editor. */
export function GoalFields(props: GoalFieldsProps): ReactElement {
  const { draft, kind, unit, onChange } = props;
  const { t } = useLingui();
  const { describeGoal } = useGoalText();
  const parsed = parseGoalDraft(draft, kind, useLocalization().preferences.decimalSeparator);
  const comparisons: Option<GoalDraft['comparison']>[] = [
    { value: 'at-least', label: t`At least` },
    { value: 'at-most', label: t`At most` },
  ];
  const metrics: Option<GoalDraft['metric']>[] = [
    { value: 'count', label: t`Entries` },
    { value: 'total', label: t`Sum` },
  ];
  const intervals: Option<GoalDraft['interval']>[] = [
    { value: 'day', label: t`Per day` },
    { value: 'week', label: t`Per week` },
    { value: 'month', label: t`Per month` },
  ];
  return (
    <RowGroup>
      <ToggleRow
        control="switch"
        icon="flag-outline"
        title={t`Goal`}
        subtitle={parsed.ok && parsed.goal ? describeGoal(parsed.goal, unit) : t`A minimum or a limit`}
        isChecked={draft.isEnabled}
        onChange={(isEnabled) => onChange({ ...draft, isEnabled })}
      />
      {draft.isEnabled && (
        <View style={[layout.stack, styles.fields]}>
          <SegmentedControl
            options={comparisons}
            value={draft.comparison}
            onChange={(comparison) => onChange({ ...draft, comparison })}
          />
          {kind === 'number' && (
            <SegmentedControl
              options={metrics}
              value={draft.metric}
              onChange={(metric) => onChange({ ...draft, metric })}
            />
          )}
          <SegmentedControl
            options={intervals}
            value={draft.interval}
            onChange={(interval) => onChange({ ...draft, interval })}
          />
          <TargetField {...props} />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ fields: { paddingVertical: SPACING.lg } });
