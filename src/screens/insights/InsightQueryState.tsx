import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineState, QueryState } from '../../components';
import { useIsOnline } from '../../hooks';

const OFFLINE_ICON = 'lightbulb-on-outline';

/** Like `QueryState`, but hides cached insights offline, where their controls cannot work. */
export function InsightQueryState<Data>(props: ComponentProps<typeof QueryState<Data>>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return <QueryState {...props} offlineIcon={OFFLINE_ICON} />;
  return (
    <OfflineState
      icon={OFFLINE_ICON}
      message={props.isCompact ? undefined : t('insights.offlineMessage')}
      isCompact={props.isCompact}
      onRetry={props.query.refetch}
    />
  );
}
