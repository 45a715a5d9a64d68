import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineState, Screen } from '../../components';
import { omitUnsetFields, parseView, type DashboardView } from '../../features/dashboards/view';
import { useIsOnline, useSyncRefresh } from '../../hooks';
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

  const changeView = (next: DashboardView) => navigation.replaceParams(omitUnsetFields(next));
  return (
    <Screen
      title={t('dashboards.title')}
      actions={<ExportAction view={view} />}
      isScrollable={false}
    >
      <DashboardToolbar view={view} onChange={changeView} />
      <EmbeddedDashboard
        view={view}
        onChangeView={changeView}
        onOpenAccount={accountId => navigation.navigate('AccountDetail', { accountId })}
      />
    </Screen>
  );
}
