import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ErrorState, joinClasses } from '../../../components';
import { parsePageMessage, type HostState } from '../../../features/dashboards/messages';
import { useDataVersion } from '../../../features/dashboards/useDataVersion';
import type { DashboardView } from '../../../features/dashboards/view';
import { useApiClient, useAppDispatch, useOrg, useReportActivity } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { usePlatform, type WebViewHandle } from '../../../platform';
import { generatedApi } from '../../../services/generatedApi';
import { useBreakpoint, useTheme } from '../../../theme';
import { DashboardSkeleton } from './DashboardSkeleton';

const LOAD_TIMEOUT_MS = 30_000;

interface EmbeddedDashboardProps {
  view: DashboardView;
  onChangeView(view: DashboardView): void;
}

/**
 * An embed URL works once, so every load of the page mounts a new `DashboardFrame`.
 * The page learns the currency when it loads, so a new currency loads it again.
 */
export function EmbeddedDashboard(props: EmbeddedDashboardProps) {
  const { currency } = useOrg();
  const [loadCount, setLoadCount] = useState(0);
  return (
    <DashboardFrame
      key={`${currency}/${loadCount}`}
      {...props}
      onReload={() => setLoadCount(loadCount + 1)}
    />
  );
}

function DashboardFrame({
  view,
  onChangeView,
  onReload,
}: EmbeddedDashboardProps & { onReload(): void }) {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const { WebView } = usePlatform();
  const { scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { isWide } = useBreakpoint();
  const dispatch = useAppDispatch();
  const apiClient = useApiClient();
  const reportActivity = useReportActivity();
  const dataVersion = useDataVersion(useIsFocused());
  const webViewRef = useRef<WebViewHandle>(null);
  const [url, setUrl] = useState<string | null>(null);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    const options = { subscribe: false, forceRefetch: true };
    dispatch(generatedApi.endpoints.getDashboardEmbed.initiate(undefined, options))
      .unwrap()
      .then(
        embed => setUrl(apiClient.resolveUrl(embed.path)),
        () => setStatus('failed'),
      );
  }, [apiClient, dispatch]);

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const language = i18n.language === 'es' ? 'es' : 'en';
  useEffect(() => {
    if (status === 'ready') {
      const state: HostState = { view, colorScheme: scheme, fontScale, language, dataVersion };
      webViewRef.current?.postMessage(JSON.stringify(state));
    }
  }, [status, view, scheme, fontScale, language, dataVersion]);

  function handleMessage(text: string) {
    const message = parsePageMessage(text);
    switch (message?.type) {
      case 'ready':
        return setStatus('ready');
      case 'expired':
        // Reloading a page that never worked could repeat without end.
        return status === 'ready' ? onReload() : setStatus('failed');
      case 'input':
        return reportActivity();
      case 'changeView':
        return onChangeView(message.view);
      case 'openAccount':
        return navigation.navigate('AccountDetail', { accountId: message.accountId });
      case 'openObjective':
        return navigation.navigate('Objective', { objectiveId: message.objectiveId });
    }
  }

  if (status === 'failed') {
    return <ErrorState message={t('dashboards.loadFailed')} onRetry={onReload} />;
  }
  // The page has a 16 dp margin of its own, and a wide screen has 24 dp.
  return (
    <View className={joinClasses('flex-1', isWide && 'mx-2')}>
      {url && (
        <WebView
          ref={webViewRef}
          url={url}
          title={t('dashboards.report')}
          onMessage={handleMessage}
          onError={() => setStatus('failed')}
        />
      )}
      {status === 'loading' && <DashboardSkeleton />}
    </View>
  );
}
