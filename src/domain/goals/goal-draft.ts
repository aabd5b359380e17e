import {
  type DecimalSeparator,
  formatValueInput,
  parseEntryValue,
  type ValueErrorReason,
} from '@/domain/entries/parse-entry-value';
import type { RecordKind } from '@/domain/record-types/record-type';

import type { Goal } from './goal';

/** The goal section of the type editor. Its fields are kept while `isEnabled` is false. */
export interface GoalDraft extends Pick<Goal, 'comparison' | 'metric' | 'interval'> {
  isEnabled: boolean;
  targetText: string;
}

export type GoalErrorReason = ValueErrorReason | 'not-a-count' | 'zero-minimum';

export type GoalParseResult =
  { ok: true; goal: Omit<Goal, 'typeId'> | null } | { ok: false; reason: GoalErrorReason };

export function createGoalDraft(goal: Goal | null, decimalSeparator: DecimalSeparator): GoalDraft {
  if (!goal)
    return { isEnabled: false, comparison: 'at-least', metric: 'total', interval: 'week', targetText: '3' };
  const { comparison, metric, interval, target } = goal;
  return {
    isEnabled: true,
    comparison,
    metric,
    interval,
    targetText: formatValueInput(target, decimalSeparator),
  };
}

/** A count type has no values to add up, so its metric is always `count`. */
export function getDraftMetric(draft: GoalDraft, kind: RecordKind): Goal['metric'] {
  return kind === 'count' ? 'count' : draft.metric;
}

export function parseGoalDraft(
  draft: GoalDraft,
  kind: RecordKind,
  decimalSeparator: DecimalSeparator,
): GoalParseResult {
  if (!draft.isEnabled) return { ok: true, goal: null };
  const parsed = parseEntryValue(draft.targetText, decimalSeparator);
  if (!parsed.ok) return parsed;

  const { comparison, interval } = draft;
  const metric = getDraftMetric(draft, kind);
  const target = parsed.value;
  if (metric === 'count') {
    if (!Number.isInteger(target) || target < 0) return { ok: false, reason: 'not-a-count' };
    if (target === 0 && comparison === 'at-least') return { ok: false, reason: 'zero-minimum' };
  }
  return { ok: true, goal: { comparison, metric, target, interval } };
}
