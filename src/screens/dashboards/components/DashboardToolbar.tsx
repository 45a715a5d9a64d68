import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ChipRow, joinClasses, SegmentedControl, Tabs } from '../../../components';
import {
  DEFAULT_REPORT,
  omitUnsetFields,
  REPORT_NAMES,
  type ReportName,
} from '../../../features/dashboards/view';
import { parseFilters } from '../../../features/dashboards/viewSchema';
import { useBreakpoint } from '../../../theme';
import { SavedFiltersChip } from '../../savedFilters/SavedFiltersChip';
import { FilterChips } from './FilterChips';
import type { ViewControlProps } from './ViewControlProps';

const MIN_HEIGHT_FOR_TWO_ROWS = 600;

/** Tabs above the filters on a phone or tablet; one row in landscape, which wraps on a desktop. */
export function DashboardToolbar({ view, onChange }: ViewControlProps) {
  const { t } = useTranslation();
  const { isMedium, isWide } = useBreakpoint();
  const { height } = useWindowDimensions();
  const reportProps = {
    options: REPORT_NAMES.map(value => ({ value, label: t(`dashboards.reports.${value}`) })),
    value: view.report ?? DEFAULT_REPORT,
    onChange: (report: ReportName) => onChange({ ...view, report, groupBy: undefined }),
  };
  const isTall = height >= MIN_HEIGHT_FOR_TWO_ROWS;
  const hasTabs = !isMedium || (isTall && !isWide);
  const isWrapping = isTall && isWide;

  return (
    <>
      {hasTabs && <Tabs {...reportProps} />}
      <View className={isWide ? 'px-6 pb-4 pt-5' : 'px-4 py-3'}>
        <ChipRow isWrapping={isWrapping}>
          {!hasTabs && (
            <View className="mr-auto">
              <SegmentedControl {...reportProps} accessibilityLabel={t('dashboards.report')} />
            </View>
          )}
          <View className={joinClasses('flex-row gap-x-2', isWrapping && 'shrink flex-wrap')}>
            <FilterChips view={view} onChange={onChange} />
            <SavedFiltersChip
              kind="dashboard"
              criteria={omitUnsetFields(parseFilters(view))}
              onApply={criteria => onChange({ ...parseFilters(criteria), report: view.report })}
            />
          </View>
        </ChipRow>
      </View>
    </>
  );
}
