import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, LineChart, SegmentedControl, Table } from '../../components';
import { computeChange } from '../../features/sales/salesMeasures';
import { useFormatters } from '../../i18n';
import type { MonthSales } from '../../services/generatedApi';
import { useChartLabel } from './useChartLabel';

const VIEWS = ['chart', 'table'] as const;

function MonthTable({ months }: { months: readonly MonthSales[] }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatPercent } = useFormatters();
  const sumOf = (key: 'cases' | 'lastYearCases') =>
    months.reduce((sum, month) => sum + month[key], 0);
  const rows = [
    { label: t('sales.total'), cases: sumOf('cases'), lastYearCases: sumOf('lastYearCases') },
    ...months.map(month => ({ ...month, label: formatDate(month.month, 'monthYear') })).reverse(),
  ];

  function formatChange({ cases, lastYearCases }: (typeof rows)[number]) {
    const change = computeChange(cases, lastYearCases);
    if (change === null) return '–';
    return `${change > 0 ? '+' : ''}${formatPercent(change)}`;
  }

  return (
    <Table
      title={t('sales.chartTitle')}
      rows={rows}
      getRowKey={row => row.label}
      columns={[
        { title: t('sales.month'), renderCell: row => row.label },
        {
          title: t('sales.casesLabel'),
          align: 'right',
          flex: 0.7,
          renderCell: row => formatNumber(row.cases, 1),
        },
        {
          title: t('sales.lastYear'),
          align: 'right',
          flex: 0.8,
          renderCell: row => formatNumber(row.lastYearCases, 1),
        },
        { title: t('sales.change'), align: 'right', flex: 0.8, renderCell: formatChange },
      ]}
    />
  );
}

export function MonthlySales({ months }: { months: readonly MonthSales[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [view, setView] = useState<(typeof VIEWS)[number]>('chart');
  const chartLabel = useChartLabel(months);

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('sales.views.label')}
        options={VIEWS.map(value => ({ value, label: t(`sales.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'table' ? (
        <MonthTable months={months} />
      ) : (
        <Card title={t('sales.chartTitle')}>
          <LineChart
            labels={months.map(({ month }) => formatDate(month, 'month'))}
            series={[
              { label: t('sales.thisYear'), values: months.map(month => month.cases) },
              {
                label: t('sales.lastYear'),
                values: months.map(month => month.lastYearCases),
                isComparison: true,
              },
            ]}
            accessibilityLabel={chartLabel}
            height={220}
          />
        </Card>
      )}
    </>
  );
}
