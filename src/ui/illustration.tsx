import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { TYPE_PALETTE } from '@/domain/record-types/record-type';

import { useColors } from './theme';
import { mixColors, TINT } from './tokens';

const { green, blue, amber, violet, pink, orange } = TYPE_PALETTE;
const CELL_SIZE = 36;
const CELL_PITCH = 40;
const DOT_COLORS_BY_CELL = [[green], [green, blue], [], [amber], [pink], [], [green, orange], [blue]];

/** Eight calendar cells with dots and a period bar. */
export function Illustration({ scale = 1 }: { scale?: number }): ReactElement {
  const { surface, outline } = useColors();
  return (
    <Svg aria-hidden width={158 * scale} height={78 * scale} viewBox="-1 -1 158 78">
      {DOT_COLORS_BY_CELL.flatMap((dotColors, cellIndex) => {
        const x = (cellIndex % 4) * CELL_PITCH;
        const y = Math.floor(cellIndex / 4) * CELL_PITCH;
        return [
          <Rect
            key={cellIndex}
            x={x}
            y={y}
            width={CELL_SIZE}
            height={CELL_SIZE}
            rx={10}
            fill={surface}
            stroke={outline}
          />,
          ...dotColors.map((color, dotIndex) => (
            <Circle
              key={`${cellIndex}-${color}`}
              cx={x + 23 + dotIndex * 10 - dotColors.length * 5}
              cy={y + 14}
              r={4}
              fill={color}
            />
          )),
        ];
      })}
      <Rect x={5} y={63} width={106} height={8} rx={4} fill={mixColors(violet, surface, TINT.bar * 2)} />
    </Svg>
  );
}
