import { mdiChartLine } from '@mdi/js';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { usePage } from '../PageContext';
import { buildTrendOption, describeTrend, type Trend, type TrendSeries } from '../trendOption';
import { Card, type Span } from './Card';
import { Message } from './Message';

// ECharts is half of the page's code, and the figures need not wait for it.
const Chart = lazy(async () => ({ default: (await import('./Chart')).Chart }));

interface TrendCardProps extends Trend {
  title: string;
  span: Span;
  emptyText: string;
}

export function TrendCard({ title, span, emptyText, ...trend }: TrendCardProps) {
  const { t } = useTranslation();
  const page = usePage();
  const { series } = trend;
  if (!series.some(({ values }) => values.some(Boolean))) {
    return (
      <Card title={title} span={span}>
        <Message icon={mdiChartLine} text={emptyText} />
      </Card>
    );
  }
  return (
    <Card title={title} span={span} accessory={series.length > 1 && <Legend series={series} />}>
      <div className="chart">
        <Suspense>
          <Chart
            option={buildTrendOption(trend, page, t)}
            description={describeTrend(trend, page)}
          />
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
