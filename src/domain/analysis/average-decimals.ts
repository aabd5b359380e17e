import { toThousandths } from '@/domain/entries/entry';

/** An average is shown with as many decimals as the exact `values` behind it, and with at least one. */
export function getAverageDecimals(values: readonly number[]): number {
  const thousandths = values.map(toThousandths);
  if (thousandths.some((value) => value % 10 !== 0)) return 3;
  return thousandths.some((value) => value % 100 !== 0) ? 2 : 1;
}
