import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice, ProgressBar, Text } from '../../components';
import { useAppDispatch, useAppSelector, useCurrentUser, useIsOnline } from '../../hooks';
import { useFormatters } from '../../i18n';
import { syncRequested } from '../../sync';
import { AuthPage } from '../auth/components/AuthPage';
import { useSignOut } from '../auth/useSignOut';

export function FirstSyncScreen() {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const progress = useAppSelector(state => state.sync.pullProgress);
  const hasFailed = useAppSelector(state => state.sync.hasPullFailed);
  const fraction = progress?.totalCount
    ? Math.min(1, progress.receivedCount / progress.totalCount)
    : 0;

  return (
    <AuthPage
      title={t('sync.firstSync.title', { name: user.name.split(' ')[0] })}
      subtitle={t('sync.firstSync.subtitle')}
    >
      <View className="gap-3 py-2">
        <View className="flex-row items-baseline justify-between gap-3">
          <Text variant="secondary" className="flex-1">
            {progress
              ? t('sync.firstSync.progress', {
                  received: formatNumber(progress.receivedCount),
                  total: formatNumber(Math.max(progress.totalCount, progress.receivedCount)),
                })
              : t('sync.firstSync.connecting')}
          </Text>
          <Text variant="figure" color="primary">
            {formatPercent(fraction)}
          </Text>
        </View>
        <ProgressBar progress={fraction} accessibilityLabel={t('sync.firstSync.progressLabel')} />
      </View>
      {hasFailed && (
        <>
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            message={t(isOnline ? 'sync.firstSync.failed' : 'sync.firstSync.offline')}
          />
          <Button label={t('common.actions.retry')} onPress={() => dispatch(syncRequested())} />
          <Button variant="text" label={t('common.navigation.signOut')} onPress={signOut} />
        </>
      )}
    </AuthPage>
  );
}
