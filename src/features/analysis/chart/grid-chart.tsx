import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildHeatmapOption, type HeatmapChartData } from '@/domain/charts/heatmap-chart';
import { layout } from '@/ui/layout';

import { type AxisLabel, RowLabels } from './axis-labels';
import { Chart } from './chart';
import { useChartTheme } from './use-chart-theme';
import { clampIndex } from './use-selection';

interface GridChartProps {
  /** Memoize it: each new object redraws the chart. */
  data: HeatmapChartData;
  columnLabels: readonly AxisLabel[];
  rowLabels: readonly string[];
  /** A cell's width divided by its height. */
  cellAspectRatio: number;
  summary: string;
  /** Receives an index into `data.cells`. */
  onSelect: (cellIndex: number) => void;
}

export function GridChart(props: GridChartProps): ReactElement {
  const { data, columnLabels, rowLabels, cellAspectRatio, summary, onSelect } = props;
  const { columnCount, rowCount, cells } = data;
  const theme = useChartTheme();
  const option = useMemo(() => buildHeatmapOption(data, theme), [data, theme]);
  const selectCell = (x: number, y: number): void => {
    const cellIndex = cells.findIndex(
      ({ columnIndex, rowIndex }) =>
        columnIndex === clampIndex(x, columnCount) && rowIndex === clampIndex(y, rowCount),
    );
    if (cellIndex >= 0) onSelect(cellIndex);
  };
  return (
    <View style={styles.grid}>
      <RowLabels labels={rowLabels} />
      <View style={layout.fill}>
        <Chart
          option={option}
          summary={summary}
          labels={columnLabels}
          labelPosition="top"
          plotStyle={{ aspectRatio: (columnCount * cellAspectRatio) / rowCount }}
          onPress={selectCell}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row' } });
