import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  DetailList,
  ListRow,
  Notice,
  RowGroup,
  SectionTitle,
  StatCard,
  Text,
} from '../../../components';
import { useOrg } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import type {
  ImportJobRead,
  ImportSummary,
  RecordCounts,
  SampleRow,
} from '../../../services/generatedApi';
import { IssueList } from './IssueList';

const RECORD_TYPES = ['accounts', 'contacts', 'products', 'suppliers'] as const;

type CountName = 'created' | 'updated' | 'unchanged' | 'alreadyImported';

interface SummaryDetailsProps {
  job: ImportJobRead;
  summary: ImportSummary;
  isPreview?: boolean;
}

/** What an import will do, or has done. */
export function SummaryDetails({ job, summary, isPreview = false }: SummaryDetailsProps) {
  const { t } = useTranslation();
  const { formatNumber, formatMoney, formatDate } = useFormatters();
  const { currency } = useOrg();
  const formatCents = (cents: number) => formatMoney(cents / 100, currency, 2);
  const { sales } = summary;
  const hasAmounts = job.settings?.columnFields.some(
    field => field === 'amount' || field === 'unitPrice',
  );

  function describeCounts(counts: [CountName, number][]): string {
    return counts
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(`imports.counts.${key}`, { count }))
      .join(' · ');
  }
  const describeRecords = ({ createdCount, updatedCount, unchangedCount }: RecordCounts) =>
    describeCounts([
      ['created', createdCount],
      ['updated', updatedCount],
      ['unchanged', unchangedCount],
    ]);

  const salesItems = sales?.firstDate &&
    sales.lastDate && [
      {
        label: t('imports.summary.lines'),
        value: describeCounts([
          ['created', sales.newLineCount],
          ['alreadyImported', sales.existingLineCount],
        ]),
      },
      {
        label: t('imports.summary.dates'),
        value: `${formatDate(sales.firstDate, 'medium')} – ${formatDate(sales.lastDate, 'medium')}`,
      },
      { label: t('imports.summary.units'), value: formatNumber(sales.unitCount) },
      {
        label: t('imports.summary.amount'),
        value: hasAmounts ? formatCents(sales.amountCents) : null,
      },
    ];

  const renderSampleRow = ({
    rowNumber,
    title,
    detail,
    saleDate,
    unitCount,
    amountCents,
  }: SampleRow) => (
    <ListRow
      key={rowNumber}
      title={title}
      subtitle={[saleDate && formatDate(saleDate, 'medium'), detail].filter(Boolean).join(' · ')}
      trailing={
        unitCount !== null && (
          <View className="items-end">
            {amountCents !== null && <Text variant="bodyStrong">{formatCents(amountCents)}</Text>}
            <Text variant="secondary">{t('imports.counts.units', { count: unitCount })}</Text>
          </View>
        )
      }
    />
  );

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <StatCard
          icon="check"
          tone="success"
          label={t(isPreview ? 'imports.summary.ready' : 'imports.summary.imported')}
          value={formatNumber(summary.acceptedRowCount)}
          testID="accepted-rows"
        />
        <StatCard
          icon="alert-outline"
          tone={summary.rejectedRowCount > 0 ? 'danger' : 'neutral'}
          label={t('imports.summary.rejected')}
          value={formatNumber(summary.rejectedRowCount)}
          testID="rejected-rows"
        />
      </View>
      {sales && !hasAmounts && <Notice tone="warning" message={t('imports.summary.noAmounts')} />}
      {summary.acceptedRowCount > 0 && (
        <>
          <SectionTitle
            title={t(isPreview ? 'imports.summary.plannedChanges' : 'imports.summary.changes')}
          />
          <DetailList
            items={[
              ...(salesItems || []),
              ...RECORD_TYPES.map(type => ({
                label: t(`imports.summary.${type}`),
                value: describeRecords(summary[type]) || null,
              })),
            ]}
          />
          {summary.mergedRowCount > 0 && (
            <Text variant="secondary">
              {t('imports.counts.merged', { count: summary.mergedRowCount })}
            </Text>
          )}
        </>
      )}
      <IssueList job={job} summary={summary} />
      {isPreview && summary.sampleRows.length > 0 && (
        <>
          <SectionTitle title={t('imports.summary.firstRows')} />
          <RowGroup>{summary.sampleRows.map(renderSampleRow)}</RowGroup>
        </>
      )}
    </>
  );
}
