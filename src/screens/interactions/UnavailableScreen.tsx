import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen } from '../../components';
import { useOpenSection } from '../../navigation';
import { isRejection, toApiError } from '../../services/apiError';

const APPEARANCE = {
  visit: {
    title: 'visits.title',
    missing: 'visits.past.missingTitle',
    icon: 'map-marker-off-outline',
  },
  call: { title: 'calls.call', missing: 'calls.detail.missingTitle', icon: 'phone-off-outline' },
} as const;

interface UnavailableScreenProps {
  kind: keyof typeof APPEARANCE;
  /** The request for the record. Null if the record is known and its account is not. */
  query: ComponentProps<typeof QueryState>['query'] | null;
}

/** The loading, offline, error or not-found state of a visit or a call. */
export function UnavailableScreen({ kind, query }: UnavailableScreenProps) {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const { title, missing, icon } = APPEARANCE[kind];
  const missingState = (
    <EmptyState
      icon={icon}
      title={t(missing)}
      message={t('accounts.empty.missingMessage')}
      action={{ label: t('common.navigation.goHome'), onPress: () => openSection('Home') }}
    />
  );
  const isMissing = !query || (!!query.error && isRejection(toApiError(query.error)));
  return (
    <Screen title={t(title)}>
      {isMissing ? missingState : <QueryState query={query}>{() => missingState}</QueryState>}
    </Screen>
  );
}
