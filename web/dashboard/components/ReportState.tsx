import { mdiAlertCircleOutline, mdiFilterOffOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../../src/services/apiError';
import type { Group, ReportPeriod } from '../../../src/services/generatedApi';
import { usePage } from '../PageContext';
import { Message } from './Message';
import { ReportHeader } from './ReportHeader';
import { StatRow } from './Stat';

interface ReportStateProps<Report> {
  /** The result of a generated query hook. `data` belongs to the last query that succeeded. */
  result: { data?: Report; currentData?: Report; error?: unknown; refetch(): unknown };
  children(report: Report): ReactNode;
}

/** Renders a report, or its loading or error state. The previous report stays while one loads. */
export function ReportState<Report extends { period: ReportPeriod; breadcrumbs: Group[] }>({
  result,
  children,
}: ReportStateProps<Report>) {
  if (result.error && !result.currentData) {
    return <ReportError error={result.error} onRetry={result.refetch} />;
  }
  if (!result.data) {
    return <ReportSkeleton />;
  }
  return (
    <>
      <ReportHeader period={result.data.period} breadcrumbs={result.data.breadcrumbs} />
      <div className="report" aria-busy={!result.currentData}>
        {children(result.data)}
      </div>
    </>
  );
}

function ReportError({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const { t } = useTranslation();
  const { view, changeView } = usePage();
  const { status } = toApiError(error);
  // A link or a saved filter can name a market that the user no longer sees.
  if (status === 404 || status === 422) {
    return (
      <Message
        icon={mdiFilterOffOutline}
        text={t('dashboards.filtersUnavailable')}
        action={{
          label: t('dashboards.filters.clear'),
          onClick: () => changeView({ report: view.report }),
        }}
      />
    );
  }
  return (
    <Message
      icon={mdiAlertCircleOutline}
      tone="danger"
      title={t('common.states.errorTitle')}
      text={t('dashboards.loadFailed')}
      action={{ label: t('common.actions.retry'), onClick: onRetry }}
    />
  );
}

function ReportSkeleton() {
  const { t } = useTranslation();
  return (
    <>
      <p className="caption" role="status">
        {t('common.loading')}
      </p>
      <div className="report">
        <StatRow>
          {[0, 1, 2, 3].map(index => (
            <div key={index} className="card skeleton" />
          ))}
        </StatRow>
        <div className="card skeleton span-wide" />
        <div className="card skeleton span-narrow" />
      </div>
    </>
  );
}
