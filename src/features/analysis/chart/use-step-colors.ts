import { useMemo } from 'react';

import { useColors } from '@/ui/theme';
import { mixColors } from '@/ui/tokens';

/** The neutral colour of step 0, then `color` mixed into the surface by each of `ratios`. */
export function useStepColors(color: string, ratios: readonly number[]): string[] {
  const { outline, surface } = useColors();
  return useMemo(
    () => [outline, ...ratios.map((ratio) => mixColors(color, surface, ratio))],
    [color, ratios, outline, surface],
  );
}
