import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Platform } from 'react-native';

import { EmptyState, Text } from '../../components';
import { useSessionController, useSessionState } from '../../context/SessionContext';
import { selectOrg } from '../../features/auth/identitySlice';
import { getUpdateLevel, mergeVersions } from '../../features/update/versions';
import { usePlatform } from '../../platform';
import type { AppConfigRead } from '../../services/generatedApi';
import { CenteredPage } from '../auth/components/CenteredPage';

interface AvailableUpdate {
  version: string;
  /** Null while the store's address is unknown. */
  install: (() => void) | null;
}

export const AvailableUpdateContext = createContext<AvailableUpdate | null>(null);

/** Fetches the deployment's configuration at launch and on each return to the foreground. */
function useDeploymentConfig(): AppConfigRead | null {
  const { authClient } = useSessionController();
  const { connectivity } = usePlatform();
  const [config, setConfig] = useState<AppConfigRead | null>(null);
  useEffect(() => {
    const fetchConfigIf = (shouldFetch: boolean) => {
      if (shouldFetch) {
        // Without a response the previous configuration stays in force.
        Promise.allSettled([authClient.getConfig().then(setConfig)]);
      }
    };
    const unsubscribe = connectivity.subscribe(fetchConfigIf);
    const subscription = AppState.addEventListener('change', status =>
      fetchConfigIf(status === 'active'),
    );
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [authClient, connectivity]);
  return config;
}

function useSignedInOrg() {
  const store = useSessionState().session?.runtime.store;
  return useSyncExternalStore(store?.subscribe ?? ignoreSubscription, () =>
    store ? selectOrg(store.getState()) : null,
  );
}

function ignoreSubscription() {
  return () => {};
}

/** Replaces the app below the minimum version. The queue keeps syncing behind the alert. */
export function UpdateGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const config = useDeploymentConfig();
  const org = useSignedInOrg();

  const appVersion = device.getAppVersion();
  const versions = mergeVersions([config, org]);
  const level = getUpdateLevel(appVersion, versions);
  const storeUrl = Platform.OS === 'ios' ? config?.iosStoreUrl : config?.androidStoreUrl;
  const install = device.reloadApp ?? (storeUrl ? () => Linking.openURL(storeUrl) : null);

  if (level === 'required') {
    return (
      <CenteredPage>
        <EmptyState
          icon="cellphone-arrow-down"
          title={t('auth.update.requiredTitle')}
          message={t('auth.update.requiredMessage')}
          action={install ? { label: t('auth.update.install'), onPress: install } : undefined}
        >
          <Text variant="secondary" className="text-center">
            {t('auth.update.versions', {
              current: appVersion,
              required: versions.minSupportedVersion,
            })}
          </Text>
        </EmptyState>
      </CenteredPage>
    );
  }
  const update = level === 'available' ? { version: versions.latestVersion, install } : null;
  return (
    <AvailableUpdateContext.Provider value={update}>{children}</AvailableUpdateContext.Provider>
  );
}
