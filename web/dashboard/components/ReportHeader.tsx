import { mdiChevronRight } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { drillUp } from '../../../src/features/dashboards/drillDown';
import {
  buildYearEndingOn,
  DEFAULT_REPORT,
  type ReportName,
} from '../../../src/features/dashboards/view';
import type { Group, ReportPeriod } from '../../../src/services/generatedApi';
import { usePage } from '../PageContext';
import { useGroupName } from '../useGroupName';
import { Icon } from './Icon';

const SALES_REPORT_NAMES: ReportName[] = ['overview', 'sales'];

interface ReportHeaderProps {
  breadcrumbs: Group[];
  period: ReportPeriod;
}

export function ReportHeader({ breadcrumbs, period }: ReportHeaderProps) {
  const { t } = useTranslation();
  const { view, formats, changeView } = usePage();
  const { startDate, endDate } = period;
  const hasSales = SALES_REPORT_NAMES.includes(view.report ?? DEFAULT_REPORT);
  const salesThroughDate = hasSales ? period.salesThroughDate : null;
  const rangeText = [startDate, endDate]
    .map(date => formats.formatDate(date, 'medium'))
    .join(' – ');
  const throughText =
    salesThroughDate &&
    t('dashboards.salesThrough', { date: formats.formatDate(salesThroughDate) });

  return (
    <>
      <div className="context">
        {breadcrumbs.length > 0 && <Breadcrumbs groups={breadcrumbs} />}
        <p className="caption">{[rangeText, throughText].filter(Boolean).join(' · ')}</p>
      </div>
      {salesThroughDate && salesThroughDate < startDate && (
        <div className="notice">
          <p>{t('dashboards.salesEndEarlier', { date: formats.formatDate(salesThroughDate) })}</p>
          <button
            className="text-button"
            onClick={() => changeView({ ...view, ...buildYearEndingOn(salesThroughDate) })}
          >
            {t('dashboards.showLatestSales')}
          </button>
        </div>
      )}
    </>
  );
}

function Breadcrumbs({ groups }: { groups: Group[] }) {
  const { t } = useTranslation();
  const { view, changeView } = usePage();
  const getGroupName = useGroupName();
  const items = [
    { dimension: null, label: t('common.allMarkets') },
    ...groups.map(({ dimension, name }) => ({ dimension, label: getGroupName(dimension, name) })),
  ];
  return (
    <nav aria-label={t('dashboards.breadcrumbs')}>
      <ol className="breadcrumbs">
        {items.map(({ dimension, label }, index) => (
          <li key={dimension}>
            {index > 0 && <Icon path={mdiChevronRight} size={16} />}
            {index === items.length - 1 ? (
              <span className="truncated" aria-current="location">
                {label}
              </span>
            ) : (
              <button
                className="link truncated"
                onClick={() => changeView(drillUp(view, dimension))}
              >
                {label}
              </button>
            )}
          </li>
        ))}
      </ol>
    </nav>
  );
}
