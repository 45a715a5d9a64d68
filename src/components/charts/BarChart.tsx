import { BarChart as ChartKitBarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { useFormatters } from '../../i18n';
import { ChartFrame, useChartTheme } from './ChartFrame';

interface BarChartProps {
  bars: { label: string; value: number }[];
  accessibilityLabel: string;
  /** Draws this bar solid and the others tinted. */
  highlightedIndex?: number;
  hasValueAxis?: boolean;
  height?: number;
  formatValue?: (value: number) => string;
}

export function BarChart({
  bars,
  accessibilityLabel,
  highlightedIndex,
  hasValueAxis = false,
  height = 132,
  formatValue,
}: BarChartProps) {
  const theme = useChartTheme();
  const { formatCompact } = useFormatters();
  // Labels can repeat (two months start with J), so the index is the category.
  const data = bars.map(({ value }, index) => ({ category: String(index), value }));
  return (
    <ChartFrame
      height={height}
      renderChart={width => (
        <ChartKitBarChart
          data={data}
          xKey="category"
          series={[{ yKey: 'value', label: accessibilityLabel }]}
          width={width}
          height={height}
          theme={theme}
          barWidthRatio={0.74}
          yDomain={{ includeZero: true, nice: hasValueAxis }}
          showYAxisLabels={hasValueAxis}
          showHorizontalGridLines={hasValueAxis}
          formatXLabel={category => bars[Number(category)].label}
          // chart-kit reserves the width of these labels even when it hides them.
          formatYLabel={hasValueAxis ? (formatValue ?? formatCompact) : () => ''}
          accessibilityLabel={accessibilityLabel}
          renderBar={({ bar, fill }) => (
            <Rect
              key={bar.key}
              x={bar.x}
              y={bar.y}
              width={bar.width}
              height={bar.height}
              rx={4}
              fill={fill}
              fillOpacity={
                highlightedIndex === undefined || highlightedIndex === bar.dataIndex ? 1 : 0.3
              }
            />
          )}
        />
      )}
    />
  );
}
