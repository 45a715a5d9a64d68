import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Notice, RowGroup, SectionTitle } from '../../../components';
import { useSubmission } from '../../../hooks';
import type { ImportJobRead, ImportSummary, IssueRead } from '../../../services/generatedApi';
import { useFileDownload } from '../useFileDownload';

const COLLAPSED_ROW_COUNT = 4;

export function IssueList({ job, summary }: { job: ImportJobRead; summary: ImportSummary }) {
  const { t } = useTranslation();
  const downloadFile = useFileDownload();
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const [isExpanded, setIsExpanded] = useState(false);
  const { issues } = summary;
  if (issues.length === 0) return null;

  const renderIssue = ({ rowNumber, code, field, value, isRejected }: IssueRead) => (
    <ListRow
      key={`${rowNumber}/${field}`}
      icon={isRejected ? 'close-circle-outline' : 'alert-outline'}
      tone={isRejected ? 'danger' : 'warning'}
      title={t(isRejected ? 'imports.issues.rejectedRow' : 'imports.issues.skippedValue', {
        rowNumber,
      })}
      subtitle={t(`imports.issues.codes.${code}`, {
        field: field && t(`imports.fields.${field}`),
        value,
      })}
    />
  );
  const downloadReport = () =>
    downloadFile(`/imports/${job.id}/issues`, {}, `${t('imports.issues.fileStem')}.csv`);

  return (
    <>
      <SectionTitle
        title={t('imports.issues.title')}
        caption={t('imports.counts.problems', {
          count: summary.rejectedRowCount + summary.warningCount,
        })}
      />
      <RowGroup>
        {issues.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map(renderIssue)}
        {!isExpanded && issues.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="text"
            label={t('imports.counts.showMore', { count: issues.length - COLLAPSED_ROW_COUNT })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      <Button
        variant="secondary"
        icon="download"
        label={t('imports.issues.download')}
        isLoading={isSubmitting}
        onPress={() => submit(downloadReport)}
      />
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
    </>
  );
}
