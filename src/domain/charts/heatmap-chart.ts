import { buildBaseOption, buildIndexAxis, type ChartOption, type ChartTheme } from './chart-option';

export interface HeatmapCell {
  columnIndex: number;
  rowIndex: number;
  /** An index into `stepColors`. */
  step: number;
  label?: string;
}

export interface HeatmapChartData {
  columnCount: number;
  rowCount: number;
  cells: readonly HeatmapCell[];
  /** An index into `cells`. */
  selectedIndex: number | null;
  stepColors: readonly string[];
  cellGap: number;
  cellRadius: number;
}

function toDataValue({ columnIndex, rowIndex, step }: HeatmapCell): number[] {
  return [columnIndex, rowIndex, step];
}

export function buildHeatmapOption(data: HeatmapChartData, theme: ChartTheme): ChartOption {
  const { columnCount, rowCount, cells, selectedIndex, stepColors, cellGap, cellRadius } = data;
  return {
    ...buildBaseOption({ top: 0, bottom: 0, horizontal: 0 }),
    xAxis: buildIndexAxis(columnCount, { inverse: theme.isRtl }),
    yAxis: buildIndexAxis(rowCount, { inverse: true }),
    visualMap: {
      type: 'piecewise',
      show: false,
      pieces: stepColors.map((color, step) => ({ value: step, color })),
    },
    series: [
      {
        type: 'heatmap',
        // Cells touch, so a border in the surface colour draws the gap.
        itemStyle: { borderColor: theme.surfaceColor, borderWidth: cellGap, borderRadius: cellRadius },
        label: { color: theme.textColor, fontSize: theme.fontSize },
        data: cells.map((cell) => ({
          value: toDataValue(cell),
          label: { show: cell.label !== undefined, formatter: () => cell.label ?? '' },
        })),
      },
      // A series of its own, so that the borders of neighbouring cells do not cover the outline.
      {
        type: 'heatmap',
        itemStyle: {
          color: 'transparent',
          borderColor: theme.textColor,
          borderWidth: 1.5,
          borderRadius: cellRadius,
        },
        data: cells.filter((_, index) => index === selectedIndex).map(toDataValue),
      },
    ],
  };
}
