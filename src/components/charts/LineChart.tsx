import { LineChart as ChartKitLineChart } from 'react-native-chart-kit/v2';
import { useFormatters } from '../../i18n';
import { ChartFrame, useChartTheme } from './ChartFrame';

interface LineSeries {
  label: string;
  /** One value per label; `null` is a gap. */
  values: (number | null)[];
  /** Draws a dashed gray line, for a prior period. */
  isComparison?: boolean;
}

interface LineChartProps {
  labels: string[];
  series: LineSeries[];
  accessibilityLabel: string;
  height?: number;
  formatValue?: (value: number) => string;
}

export function LineChart({
  labels,
  series,
  accessibilityLabel,
  height = 200,
  formatValue,
}: LineChartProps) {
  const theme = useChartTheme();
  const { formatCompact } = useFormatters();
  const data = labels.map<Record<string, string | number | null>>((_, index) => ({
    category: String(index),
    ...Object.fromEntries(
      series.map(({ values }, seriesIndex) => [`y${seriesIndex}`, values[index]]),
    ),
  }));
  const chartSeries = series.map(({ label, isComparison }, seriesIndex) => ({
    yKey: `y${seriesIndex}`,
    label,
    ...(isComparison
      ? { color: theme.mutedText, strokeWidth: 1.5, strokeDasharray: [4, 4], dot: false }
      : { strokeWidth: 3, area: seriesIndex === 0 }),
  }));
  return (
    <ChartFrame
      height={height}
      renderChart={width => (
        <ChartKitLineChart
          data={data}
          xKey="category"
          series={chartSeries}
          width={width}
          height={height}
          theme={theme}
          legend={series.length > 1}
          showHorizontalGridLines
          formatXLabel={category => labels[Number(category)]}
          formatYLabel={formatValue ?? formatCompact}
          accessibilityLabel={accessibilityLabel}
        />
      )}
    />
  );
}
