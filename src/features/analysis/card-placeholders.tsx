import type { ReactElement } from 'react';

import { Card } from '@/ui/card';

/** Blank cards that stand in for the real ones while they load. */
export function CardPlaceholders({ heights }: { heights: readonly number[] }): ReactElement {
  return (
    <>
      {heights.map((height, index) => (
        <Card key={index} style={{ height }} />
      ))}
    </>
  );
}
