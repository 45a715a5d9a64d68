import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailList,
  Notice,
  SectionTitle,
  useConfirm,
  useToast,
} from '../../../components';
import { buildSalesView } from '../../../features/dashboards/view';
import { useErrorMessage, useToday } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useAppNavigation, useOpenSection } from '../../../navigation';
import {
  useUndoImportMutation,
  type ImportJobRead,
  type ImportSummary,
} from '../../../services/generatedApi';
import { ImportLayout } from '../ImportLayout';
import { useProblemMessage } from '../useProblemMessage';
import { SummaryDetails } from './SummaryDetails';

const UNDO_COUNT_NAMES = [
  'removedLineCount',
  'keptLineCount',
  'removedRecordCount',
  'revertedRecordCount',
  'keptRecordCount',
] as const;

export function ImportResult({ job, summary }: { job: ImportJobRead; summary: ImportSummary }) {
  const { t } = useTranslation();
  const { formatNumber, formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const openSection = useOpenSection();
  const today = useToday();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const getProblemMessage = useProblemMessage();
  const [undoImport, undoState] = useUndoImportMutation();
  const { undoSummary, problem } = job;

  async function confirmUndo() {
    const isConfirmed = await confirm({
      title: t('imports.undo.title'),
      message: t('imports.undo.message'),
      confirmLabel: t('imports.undo.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await undoImport({ importId: job.id });
    if (error) showToast({ tone: 'danger', message: getErrorMessage(error) });
  }

  function openImportedRecords() {
    if (job.kind === 'products') {
      navigation.navigate('AdminProducts');
    } else if (job.kind === 'accounts') {
      openSection('Accounts');
    } else {
      openSection('Dashboards', buildSalesView(summary.sales?.lastDate ?? null, today));
    }
  }

  if (undoSummary) {
    const items = UNDO_COUNT_NAMES.filter(name => undoSummary[name] > 0).map(name => ({
      label: t(`imports.undo.${name}`),
      value: formatNumber(undoSummary[name]),
    }));
    const doneButton = (
      <Button
        label={t('common.actions.done')}
        onPress={() => navigation.popTo('Imports')}
        className="flex-1"
      />
    );
    return (
      <ImportLayout job={job} footer={doneButton}>
        <Notice
          icon="undo"
          title={t('imports.undo.doneTitle')}
          message={t(items.length > 0 ? 'imports.undo.doneMessage' : 'imports.undo.noChanges')}
        />
        {items.length > 0 && (
          <>
            <SectionTitle title={t('imports.summary.changes')} />
            <DetailList items={items} />
          </>
        )}
      </ImportLayout>
    );
  }

  const footer = (
    <>
      <Button
        variant="dangerOutline"
        icon="undo"
        label={t('common.actions.undo')}
        isLoading={undoState.isLoading}
        onPress={confirmUndo}
      />
      <Button
        label={t(`imports.result.open.${job.kind}`)}
        onPress={openImportedRecords}
        className="flex-1"
      />
    </>
  );
  return (
    <ImportLayout job={job} footer={footer}>
      {problem ? (
        <Notice
          tone="danger"
          title={t('imports.undo.failed')}
          message={getProblemMessage(problem)}
        />
      ) : (
        <Notice
          tone="success"
          icon="check-circle-outline"
          title={t('imports.result.title')}
          message={formatDateTime(job.finishedAt ?? job.createdAt)}
        />
      )}
      <SummaryDetails job={job} summary={summary} />
    </ImportLayout>
  );
}
