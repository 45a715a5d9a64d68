import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components';
import {
  buildReportQuery,
  DEFAULT_REPORT,
  getToday,
  resolveDimension,
  type DashboardView,
} from '../../../features/dashboards/view';
import { useFormatters } from '../../../i18n';
import { useBreakpoint } from '../../../theme';
import { ExportSheet } from '../../imports/ExportSheet';

/** The header control that exports the breakdown of the current report. */
export function ExportAction({ view }: { view: DashboardView }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { isMedium } = useBreakpoint();
  const [isOpen, setIsOpen] = useState(false);
  const report = view.report ?? DEFAULT_REPORT;
  const query = buildReportQuery(view, getToday());
  const label = t('common.actions.export');
  const buttonProps = {
    variant: 'header',
    icon: 'download',
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <>
      {isMedium ? (
        <Button {...buttonProps} label={label} size="medium" />
      ) : (
        <IconButton {...buttonProps} accessibilityLabel={label} />
      )}
      <ExportSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        subtitle={[
          t(`dashboards.reports.${report}`),
          t(`dashboards.breakdown.title.${resolveDimension(view)}`),
          formatDateRange(query.startDate, query.endDate),
        ].join(' · ')}
        url="/exports/report"
        params={{ ...query, report }}
        fileStem={`${report}-by-${query.groupBy}`}
      />
    </>
  );
}
