import { mdiChartLine } from '@mdi/js';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import type { Interval } from '../../../src/services/generatedApi';
import { NO_VALUE } from '../measureFormats';
import { usePage } from '../PageContext';
import { Card, type Span } from './Card';
import type { ChartOption, SeriesOption } from './Chart';
import { Message } from './Message';

// ECharts is half of the page's code, and the figures need not wait for it.
const Chart = lazy(async () => ({ default: (await import('./Chart')).Chart }));

const MONTHS_PER_YEAR = 12;

export interface TrendSeries {
  name: string;
  shape: 'area' | 'dashed' | 'bar';
  color: string;
  /** One value for each start date. Null leaves a gap. */
  values: (number | null)[];
}

interface TrendCardProps {
  title: string;
  span: Span;
  interval: Interval;
  startDates: string[];
  series: TrendSeries[];
  emptyText: string;
  /** Keeps the value axis on whole numbers. */
  isCount?: boolean;
  formatValue(value: number): string;
  formatAxisValue(value: number): string;
}

function buildSeriesOption({ name, shape, color, values }: TrendSeries): SeriesOption {
  const common = { name, color, data: values, emphasis: { disabled: true } };
  if (shape === 'bar') {
    const itemStyle = { borderRadius: [4, 4, 0, 0] };
    return { ...common, type: 'bar', barMaxWidth: 22, barGap: '12%', itemStyle };
  }
  // A line does not show a value without neighbours, so sparse series get point symbols.
  const showSymbol = values.length === 1 || values.includes(null);
  const line = { ...common, type: 'line', showSymbol, symbol: 'circle', symbolSize: 8 } as const;
  return shape === 'area'
    ? { ...line, z: 3, lineStyle: { width: 3 }, areaStyle: { opacity: 0.1 } }
    : { ...line, lineStyle: { width: 2, type: [5, 4] } };
}

export function TrendCard(props: TrendCardProps) {
  const { title, span, interval, startDates, series } = props;
  const { t } = useTranslation();
  const { formats, palette } = usePage();

  const { formatDate } = formats;
  const monthStyle = startDates.length > MONTHS_PER_YEAR ? 'monthYear' : 'month';
  const formatTick = (date: string) =>
    formatDate(date, interval === 'month' ? monthStyle : 'short');
  const formatBucket = (date: string) =>
    ({
      day: formatDate(date, 'weekdayDate'),
      week: t('dashboards.weekOf', { date: formatDate(date) }),
      month: formatDate(date, 'monthYear'),
    })[interval];
  const formatValue = (value: unknown) =>
    typeof value === 'number' ? props.formatValue(value) : NO_VALUE;

  const bucketNames = startDates.map(formatBucket);
  const axisLabel = { color: palette.muted, fontSize: 12, fontFamily: 'inherit' };
  const option: ChartOption = {
    animationDuration: 400,
    grid: { top: 14, right: 14, bottom: 4, left: 4, outerBoundsMode: 'same' },
    tooltip: {
      trigger: 'axis',
      confine: true,
      backgroundColor: palette.card,
      borderColor: palette.border,
      borderRadius: 12,
      textStyle: { color: palette.foreground, fontSize: 13, fontFamily: 'inherit' },
      valueFormatter: formatValue,
    },
    xAxis: {
      type: 'category',
      data: bucketNames,
      boundaryGap: startDates.length === 1 || series.some(({ shape }) => shape === 'bar'),
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: {
        ...axisLabel,
        margin: 12,
        formatter: name => formatTick(startDates[bucketNames.indexOf(name)]),
      },
    },
    yAxis: {
      type: 'value',
      splitNumber: 3,
      minInterval: props.isCount ? 1 : 0,
      axisLabel: { ...axisLabel, formatter: props.formatAxisValue },
      splitLine: { lineStyle: { color: palette.border } },
    },
    series: series.map(buildSeriesOption),
  };
  const description = startDates
    .map((date, index) => {
      const values = series.map(item => `${item.name} ${formatValue(item.values[index])}`);
      return `${formatBucket(date)}: ${values.join(', ')}`;
    })
    .join('. ');

  if (!series.some(({ values }) => values.some(Boolean))) {
    return (
      <Card title={title} span={span}>
        <Message icon={mdiChartLine} text={props.emptyText} />
      </Card>
    );
  }
  return (
    <Card title={title} span={span} accessory={series.length > 1 && <Legend series={series} />}>
      <div className="chart">
        <Suspense>
          <Chart option={option} description={description} />
        </Suspense>
      </div>
    </Card>
  );
}

function Legend({ series }: { series: TrendSeries[] }) {
  return (
    <div className="legend">
      {series.map(({ name, color }) => (
        <span key={name}>
          <i style={{ background: color }} />
          {name}
        </span>
      ))}
    </div>
  );
}
