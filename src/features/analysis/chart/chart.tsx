import type { ECharts } from 'echarts/core';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ChartOption } from '@/domain/charts/chart-option';
import { Text } from '@/ui/text';

import { type AxisLabel, ColumnLabels, type HorizontalScale } from './axis-labels';
import { useChartLibrary } from './use-chart-library';

interface ChartProps {
  /** Memoize it: each new object redraws the chart. */
  option: ChartOption;
  /** What a screen reader says in place of the chart. */
  summary: string;
  labels: readonly AxisLabel[];
  labelPosition?: 'top' | 'bottom';
  plotStyle: Pick<ViewStyle, 'height' | 'aspectRatio'>;
  /** Receives the touched position on the horizontal and the vertical axis. */
  onPress?: (x: number, y: number) => void;
}

export function Chart({
  option,
  summary,
  labels,
  labelPosition,
  plotStyle,
  onPress,
}: ChartProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [scale, setScale] = useState<HorizontalScale | null>(null);
  const { data: library, isError } = useChartLibrary({ enabled: width > 0 });
  const elementRef = useRef<HTMLElement>(null);
  const chartRef = useRef<ECharts>(null);

  useEffect(() => {
    if (!library || width === 0) return;
    const chart = library.createChart(elementRef.current, library.SVGRenderer, { width, height });
    chartRef.current = chart;
    return () => {
      chartRef.current = null;
      chart.dispose();
    };
  }, [library, width, height]);

  // The dependencies include those of the effect above, because a new chart needs the option too.
  useEffect(() => {
    const chart = chartRef.current;
    if (!chart) return;
    chart.setOption(option, { notMerge: true });
    const origin = chart.convertToPixel({ xAxisIndex: 0 }, 0);
    setScale({ origin, unitWidth: chart.convertToPixel({ xAxisIndex: 0 }, 1) - origin });
  }, [library, width, height, option]);

  const handleRelease = ({ nativeEvent }: GestureResponderEvent): void => {
    const [x, y] =
      chartRef.current?.convertFromPixel({ gridIndex: 0 }, [nativeEvent.locationX, nativeEvent.locationY]) ??
      [];
    if (x !== undefined && y !== undefined) onPress?.(x, y);
  };

  if (isError) return <Text variant="detail">{summary}</Text>;
  return (
    <View style={labelPosition === 'top' && styles.labelsOnTop}>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={plotStyle}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        // The scroll view takes over from this responder when the touch becomes a drag, and no release follows.
        onStartShouldSetResponder={() => onPress !== undefined}
        onResponderRelease={handleRelease}
      >
        <View style={styles.plot}>
          {library && <library.SvgChart ref={elementRef} handleGesture={false} />}
        </View>
      </View>
      <ColumnLabels labels={labels} scale={scale} chartWidth={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  labelsOnTop: { flexDirection: 'column-reverse' },
  plot: { position: 'absolute', pointerEvents: 'none' },
});
