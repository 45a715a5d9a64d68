import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineState, Screen } from '../../components';
import { getParentView } from '../../features/dashboards/drillDown';
import { omitUnsetFields, type DashboardView } from '../../features/dashboards/view';
import { parseView } from '../../features/dashboards/viewSchema';
import { useAndroidBack, useIsOnline, useSyncRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { usePlatform } from '../../platform';
import { DashboardToolbar } from './components/DashboardToolbar';
import { EmbeddedDashboard } from './components/EmbeddedDashboard';
import { ExportAction } from './components/ExportAction';

/** Online only. The view is the route's params, so a reload or a link restores it. */
export function DashboardsScreen({ route, navigation }: ScreenProps<'Dashboards'>) {
  const { t } = useTranslation();
  const { display } = usePlatform();
  const isOnline = useIsOnline();
  const retryConnection = useSyncRefresh();
  const view = useMemo(() => parseView(route.params), [route.params]);
  const changeView = (next: DashboardView) => navigation.replaceParams(omitUnsetFields(next));
  const parentView = isOnline && getParentView(view);
  const showParentView = parentView ? () => changeView(parentView) : undefined;

  useAndroidBack(showParentView);

  useFocusEffect(
    useCallback(() => {
      display.setOrientationMode('unlocked');
      return () => display.setOrientationMode('default');
    }, [display]),
  );

  if (!isOnline) {
    return (
      <Screen title={t('dashboards.title')}>
        <OfflineState
          icon="chart-box-outline"
          message={t('dashboards.offlineMessage')}
          onRetry={retryConnection}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('dashboards.title')}
      actions={<ExportAction view={view} />}
      onBack={showParentView}
      isScrollable={false}
    >
      <DashboardToolbar view={view} onChange={changeView} />
      <EmbeddedDashboard view={view} onChangeView={changeView} />
    </Screen>
  );
}
