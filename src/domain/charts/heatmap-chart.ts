import { buildAxisStyle, buildBaseOption, type ChartOption, type ChartTheme } from './chart-option';

export interface HeatmapCell {
  columnIndex: number;
  rowIndex: number;
  /** An index into `stepColors`. */
  step: number;
  label?: string;
}

export interface HeatmapChartData {
  columnLabels: readonly string[];
  rowLabels: readonly string[];
  cells: readonly HeatmapCell[];
  selectedCell?: HeatmapCell;
  stepColors: readonly string[];
  cellGap: number;
  cellRadius: number;
}

function toDataValue({ columnIndex, rowIndex, step }: HeatmapCell): number[] {
  return [columnIndex, rowIndex, step];
}

export function buildHeatmapOption(data: HeatmapChartData, theme: ChartTheme): ChartOption {
  const { columnLabels, rowLabels, cells, selectedCell, stepColors, cellGap, cellRadius } = data;
  const axisStyle = buildAxisStyle(theme);
  const axisLabel = { ...axisStyle.axisLabel, interval: 0, margin: 5 };
  return {
    ...buildBaseOption({ top: 0, horizontal: 0 }),
    xAxis: {
      ...axisStyle,
      type: 'category',
      data: [...columnLabels],
      position: 'top',
      inverse: theme.isRtl,
      axisLabel,
    },
    yAxis: {
      ...axisStyle,
      type: 'category',
      data: [...rowLabels],
      position: theme.isRtl ? 'right' : 'left',
      inverse: true,
      axisLabel,
    },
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
        data: selectedCell ? [toDataValue(selectedCell)] : [],
      },
    ],
  };
}
