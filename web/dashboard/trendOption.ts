/** Turns a trend into the option object of an ECharts chart. */
import type { TFunction } from 'i18next';
import moment from 'moment';
import type { Interval } from '../../src/services/generatedApi';
import type { ChartOption, SeriesOption } from './components/Chart';
import { NO_VALUE } from './measureFormats';
import type { Page } from './PageContext';

const MONTHS_PER_YEAR = 12;
const NARROW_CHART_WIDTH = 520;
/** The number of axis labels of each style that fit a narrow chart. */
const NARROW_LABEL_COUNTS = { month: 6, short: 5, monthYear: 4 };
const MOMENT_UNITS = { day: 'day', week: 'isoWeek', month: 'month' } as const;

interface Bucket {
  startDate: string;
  endDate: string;
}

export interface TrendSeries {
  name: string;
  shape: 'area' | 'dashed' | 'bar';
  color: string;
  /** One value for each bucket. Null leaves a gap. */
  values: (number | null)[];
}

export interface Trend {
  interval: Interval;
  buckets: Bucket[];
  series: TrendSeries[];
  /** Keeps the value axis on whole numbers. */
  isCount?: boolean;
  /** For a line of totals, where the low last value would otherwise read as a fall. */
  shadesUnfinishedBucket?: boolean;
  formatValue(value: number): string;
  formatAxisValue(value: number): string;
}

type Appearance = Pick<Page, 'formats' | 'palette'>;

/** True if the bucket covers only part of its week or month. */
function isPartialBucket({ startDate, endDate }: Bucket, interval: Interval): boolean {
  const unit = MOMENT_UNITS[interval];
  return !(
    moment(startDate).startOf(unit).isSame(startDate, 'day') &&
    moment(endDate).endOf(unit).isSame(endDate, 'day')
  );
}

function nameBucket(bucket: Bucket, interval: Interval, { formats }: Appearance): string {
  if (bucket.startDate === bucket.endDate) {
    return formats.formatDate(bucket.startDate);
  }
  return interval === 'month' && !isPartialBucket(bucket, interval)
    ? formats.formatDate(bucket.startDate, 'monthYear')
    : formats.formatDateRange(bucket.startDate, bucket.endDate);
}

function formatPoint(trend: Trend, value: unknown): string {
  return typeof value === 'number' ? trend.formatValue(value) : NO_VALUE;
}

/** Returns the trend's values as text, for screen readers. */
export function describeTrend(trend: Trend, appearance: Appearance): string {
  return trend.buckets
    .map((bucket, index) => {
      const values = trend.series.map(
        ({ name, values: seriesValues }) => `${name} ${formatPoint(trend, seriesValues[index])}`,
      );
      return `${nameBucket(bucket, trend.interval, appearance)}: ${values.join(', ')}`;
    })
    .join('. ');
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

function buildUnfinishedArea(trend: Trend, { formats, palette }: Appearance, t: TFunction) {
  const lastIndex = trend.buckets.length - 1;
  const lastBucket = trend.buckets[lastIndex];
  const isShown =
    trend.shadesUnfinishedBucket && lastIndex > 0 && isPartialBucket(lastBucket, trend.interval);
  const area: [object, object] = [{ xAxis: lastIndex - 1 }, { xAxis: lastIndex }];
  return {
    silent: true,
    data: isShown ? [area] : [],
    itemStyle: { color: palette.comparison, opacity: 0.14 },
    label: {
      formatter: t('dashboards.toDate', { date: formats.formatDate(lastBucket.endDate, 'short') }),
      position: ['100%', -16],
      align: 'right' as const,
      color: palette.muted,
      fontSize: 12,
      opacity: 1,
    },
  };
}

export function buildTrendOption(trend: Trend, appearance: Appearance, t: TFunction): ChartOption {
  const { interval, buckets, series } = trend;
  const { formats, palette } = appearance;
  const names = buckets.map(bucket => nameBucket(bucket, interval, appearance));
  const monthStyle = buckets.length > MONTHS_PER_YEAR ? 'monthYear' : 'month';
  const tickStyle = interval === 'month' ? monthStyle : 'short';
  const formatTick = (name: string) =>
    formats.formatDate(buckets[names.indexOf(name)].startDate, tickStyle);
  const axisLabel = { color: palette.muted, fontSize: 12 };
  const skippedLabelCount = Math.ceil(buckets.length / NARROW_LABEL_COUNTS[tickStyle]) - 1;
  const [mainSeries, ...otherSeries] = series.map(buildSeriesOption);

  return {
    animationDuration: 400,
    // ECharts measures labels on a canvas, where the keyword `inherit` has no meaning.
    textStyle: { fontFamily: getComputedStyle(document.body).fontFamily },
    grid: { top: 20, right: 8, bottom: 4, left: 4, outerBoundsMode: 'same' },
    tooltip: {
      trigger: 'axis',
      confine: true,
      backgroundColor: palette.card,
      borderColor: palette.border,
      borderRadius: 12,
      textStyle: { color: palette.foreground, fontSize: 13 },
      valueFormatter: value => formatPoint(trend, value),
    },
    xAxis: {
      type: 'category',
      data: names,
      boundaryGap: buckets.length === 1 || series[0].shape === 'bar',
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: {
        ...axisLabel,
        margin: 12,
        formatter: formatTick,
      },
    },
    yAxis: {
      type: 'value',
      splitNumber: 3,
      minInterval: trend.isCount ? 1 : 0,
      axisLabel: { ...axisLabel, formatter: value => trend.formatAxisValue(value) },
      splitLine: { lineStyle: { color: palette.border } },
    },
    media: [
      {
        query: { maxWidth: NARROW_CHART_WIDTH },
        option: { xAxis: { axisLabel: { interval: skippedLabelCount } } },
      },
      { option: { xAxis: { axisLabel: { interval: 'auto' } } } },
    ],
    series: [
      { ...mainSeries, markArea: buildUnfinishedArea(trend, appearance, t) },
      ...otherSeries,
    ],
  };
}
