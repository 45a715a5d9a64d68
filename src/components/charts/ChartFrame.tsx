import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TYPE_SCALE, useTheme } from '../../theme';

export function useChartTheme() {
  const { colors, chartColors } = useTheme();
  return {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.border,
    axis: colors.border,
    text: colors.foreground,
    mutedText: colors.muted,
    series: chartColors,
    typography: {
      axisLabelSize: TYPE_SCALE.tab.fontSize,
      legendLabelSize: TYPE_SCALE.caption.fontSize,
    },
    tooltip: {
      background: colors.card,
      border: colors.border,
      text: colors.foreground,
      mutedText: colors.muted,
    },
  };
}

interface ChartFrameProps {
  height: number;
  renderChart: (width: number) => ReactNode;
}

/** Measures the available width, which chart-kit needs as a number. */
export function ChartFrame({ height, renderChart }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  return (
    <View style={{ height }} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View className="absolute">{width > 0 && renderChart(width)}</View>
    </View>
  );
}
