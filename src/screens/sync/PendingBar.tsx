import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, Text, type IconName } from '../../components';
import { useSession, useSessionController } from '../../context/SessionContext';
import { useAppSelector, useIsOnline } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { selectAttentionItems, selectPendingCount } from '../../sync';
import { UpdateBanner } from '../update/UpdateBanner';

/** An online save is normally done by then, and the bar would only shift the layout. */
const SYNCING_DELAY_MS = 2_000;

interface BarProps {
  icon: IconName;
  message: string;
  actionLabel: string;
  onPress(): void;
}

function Bar({ icon, message, actionLabel, onPress }: BarProps) {
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={onPress}
      testID="pending-bar"
      className="min-h-11 flex-row items-center gap-2 bg-banner px-4 py-1 active:opacity-80"
    >
      <Icon name={icon} size={17} color="onBanner" />
      <Text variant="secondaryStrong" color="onBanner" className="flex-1">
        {message}
      </Text>
      <Text variant="secondaryStrong" color="onBanner">
        {actionLabel}
      </Text>
    </Pressable>
  );
}

/** Returns true once `condition` has held for `delayMs`. */
function useSustained(condition: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!condition) {
      return undefined;
    }
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [condition, delayMs]);
  return condition && hasElapsed;
}

/** The strip below a screen's header that tells of work that has not reached the server. */
export function PendingBar() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sessionController = useSessionController();
  const { isExpired } = useSession();
  const isOnline = useIsOnline();
  const count = useAppSelector(selectPendingCount);
  const attentionCount = useAppSelector(selectAttentionItems).length;
  const isSyncSlow = useSustained(count > 0, SYNCING_DELAY_MS);

  const view = {
    actionLabel: t('sync.bar.view'),
    onPress: () => navigation.navigate('PendingChanges'),
  };
  if (!isOnline && count > 0) {
    return <Bar icon="cloud-off-outline" message={t('sync.bar.offline', { count })} {...view} />;
  }
  if (isOnline && isExpired) {
    return (
      <Bar
        icon="lock-outline"
        message={t('sync.bar.expired')}
        actionLabel={t('auth.signIn.submit')}
        onPress={() => sessionController.lock()}
      />
    );
  }
  if (attentionCount > 0) {
    const message = t('sync.bar.attention', { count: attentionCount });
    return <Bar icon="alert-outline" message={message} {...view} />;
  }
  if (isSyncSlow) {
    return <Bar icon="cloud-sync-outline" message={t('sync.bar.syncing', { count })} {...view} />;
  }
  return <UpdateBanner />;
}
