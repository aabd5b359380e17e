import type { LagDays } from './pattern';
import type { Variable } from './timeline';

/** "`target` differs `lagDays` days after `source`." */
export interface Hypothesis {
  source: Variable;
  target: Variable;
  lagDays: LagDays;
}

/** How much each day counts: 1 for a day with entries, and from 0 to 1 for an empty day. */
export interface DayWeights {
  estimated: readonly number[];
  /** The plausible weights under which the hypothesis is hardest to confirm. */
  cautious: readonly number[];
}
