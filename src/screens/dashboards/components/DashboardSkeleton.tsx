import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '../../../components';
import { useBreakpoint } from '../../../theme';

/** Covers the WebView while its page loads, in the layout of a report. */
export function DashboardSkeleton() {
  const { t } = useTranslation();
  const { isMedium } = useBreakpoint();
  const statRows = isMedium ? [4] : [2, 2];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="absolute inset-0 gap-3 overflow-hidden bg-background px-4"
    >
      <Skeleton className="h-[18px] w-56 rounded-full" />
      {statRows.map((statCount, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          {Array.from({ length: statCount }, (_, index) => (
            <Skeleton key={index} className="h-[126px] flex-1 rounded-card" />
          ))}
        </View>
      ))}
      <Skeleton className="h-[280px] rounded-card" />
    </View>
  );
}
