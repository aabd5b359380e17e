import { normal } from 'jstat';

import type { LocalDate } from '@/domain/dates/local-date';

import { testAssociation } from './association-test';
import { compareDays } from './compare-days';
import { selectDayWeights } from './empty-days';
import type { DayWeights, Hypothesis } from './hypothesis';
import {
  type DailySeries,
  type Direction,
  MIN_LOGGED_DAY_COUNT,
  type Pattern,
  type PatternReport,
} from './pattern';
import {
  addResiduals,
  type Candidate,
  listScreeningWeights,
  type ScreenedVariable,
  screenPair,
} from './screening';
import { createTimeline, createVariable, type Timeline } from './timeline';

export type { DailySeries, Pattern } from './pattern';

const MIN_GROUP_DAY_COUNT = 5;
// The chance of any false pattern, split between the directions. The sum is below 5% because the test is approximate.
// `higher` gets most of it: triggers are what people look for, and dropped days imitate `lower`.
const FAMILY_ERROR_RATES: Record<Direction, number> = { higher: 0.022, lower: 0.006 };
// With two or three types the weight of an empty day is uncertain, so their threshold is stricter.
const MIN_HYPOTHESIS_COUNT = 24;
// How far the screening score may fall short of the threshold.
const SCREENING_SLACK = 1.25;

interface TestResult {
  hypothesis: Hypothesis;
  direction: Direction;
  dayWeights: DayWeights;
  /** Positive when the evidence is in `direction`. */
  zScore: number;
}

/** One-sided, with the Bonferroni correction. */
function isSignificant(zScore: number, direction: Direction, hypothesisCount: number): boolean {
  const pValue = normal.cdf(-zScore, 0, 1);
  return pValue * Math.max(hypothesisCount, MIN_HYPOTHESIS_COUNT) < FAMILY_ERROR_RATES[direction];
}

/** The strongest significant result among the candidates of one pair. */
function* testPair(
  candidates: readonly Candidate[],
  timeline: Timeline,
  hypothesisCount: number,
): Generator<void, TestResult | null> {
  let strongest: TestResult | null = null;
  for (const { screeningScore, ...hypothesis } of candidates) {
    const direction = screeningScore > 0 ? 'higher' : 'lower';
    if (!isSignificant(Math.abs(screeningScore) + SCREENING_SLACK, direction, hypothesisCount)) continue;
    yield;
    const dayWeights = selectDayWeights(hypothesis, direction, timeline);
    const zScore = Math.sign(screeningScore) * testAssociation(hypothesis, dayWeights);
    if (isSignificant(zScore, direction, hypothesisCount) && zScore > (strongest?.zScore ?? 0)) {
      strongest = { hypothesis, direction, dayWeights, zScore };
    }
  }
  return strongest;
}

/** A same-day pattern has no order. It reads best from an occurrence to an amount, or else from the commoner type. */
function orderForReading(hypothesis: Hypothesis): Hypothesis {
  const { source, target, lagDays } = hypothesis;
  const isInOrder =
    source.measure === target.measure
      ? source.loggedDayCount >= target.loggedDayCount
      : source.measure === 'occurrence';
  return lagDays > 0 || isInOrder ? hypothesis : { source: target, target: source, lagDays };
}

/** Null when the figures on the card would rest on too few days, or would contradict its sentence. */
function createPattern(
  { hypothesis, direction, dayWeights }: TestResult,
  timeline: Timeline,
): Pattern | null {
  const { source, target, lagDays } = orderForReading(hypothesis);
  const comparison = compareDays({ source, target, lagDays }, timeline, dayWeights);
  const { exposed, unexposed } = comparison;
  const hasEnoughDays = Math.min(exposed.days.length, unexposed.days.length) >= MIN_GROUP_DAY_COUNT;
  const isConsistent = direction === 'higher' ? exposed.mean > unexposed.mean : exposed.mean < unexposed.mean;
  if (!hasEnoughDays || !isConsistent) return null;
  return { sourceTypeId: source.typeId, targetTypeId: target.typeId, lagDays, direction, ...comparison };
}

/** The whole search, in steps of one type, pair or test. It yields between them, so that a caller can pause or stop. */
export function* searchPatterns(
  series: readonly DailySeries[],
  today: LocalDate,
): Generator<void, PatternReport> {
  const timeline = createTimeline(series, today);
  const screeningWeights = listScreeningWeights(timeline);
  const variables: ScreenedVariable[] = [];
  const sparseTypes: PatternReport['sparseTypes'] = [];
  const candidatesByPair: Candidate[][] = [];
  for (const typeSeries of series) {
    yield;
    const variable = createVariable(typeSeries, timeline);
    const { typeId, loggedDayCount } = variable;
    if (loggedDayCount < MIN_LOGGED_DAY_COUNT) {
      sparseTypes.push({ typeId, loggedDayCount });
      continue;
    }
    const screened = addResiduals(variable, screeningWeights);
    for (const other of variables) {
      yield;
      const candidates = screenPair(other, screened);
      if (candidates.length > 0) candidatesByPair.push(candidates);
    }
    variables.push(screened);
  }

  const hypothesisCount = candidatesByPair.flat().length;
  const findings: { pattern: Pattern; zScore: number }[] = [];
  for (const candidates of candidatesByPair) {
    const result = yield* testPair(candidates, timeline, hypothesisCount);
    const pattern = result && createPattern(result, timeline);
    if (pattern) findings.push({ pattern, zScore: result.zScore });
  }
  const patterns = findings.sort((a, b) => b.zScore - a.zScore).map(({ pattern }) => pattern);
  return { patterns, testedPairCount: candidatesByPair.length, sparseTypes };
}

/** The pairs of types that go together in the 365 days up to `today`. docs/patterns.md explains the method. */
export function findPatterns(series: readonly DailySeries[], today: LocalDate): Pattern[] {
  const search = searchPatterns(series, today);
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value.patterns;
}
