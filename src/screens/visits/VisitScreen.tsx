import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen } from '../../components';
import { useCurrentUser, useRecord } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { isRejection, toApiError } from '../../services/apiError';
import { useGetVisitQuery } from '../../services/generatedApi';
import { OpenVisit } from './OpenVisit';
import { PastVisit } from './PastVisit';

export function VisitScreen({ route }: ScreenProps<'Visit'>) {
  const { visitId } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const replicatedVisit = useRecord('visits', visitId);
  const query = useGetVisitQuery(replicatedVisit ? skipToken : { visitId });
  const visit = replicatedVisit ?? query.currentData;
  const account = useRecord('accounts', visit?.accountId);

  if (visit && account) {
    const VisitView = visit.status === 'open' && visit.userId === user.id ? OpenVisit : PastVisit;
    return <VisitView visit={visit} account={account} />;
  }

  const missingState = (
    <EmptyState
      icon="map-marker-off-outline"
      title={t('visits.past.missingTitle')}
      message={t('visits.past.missingMessage')}
    />
  );
  const isMissing = !!visit || (!!query.error && isRejection(toApiError(query.error)));
  return (
    <Screen title={t('visits.title')}>
      {isMissing ? missingState : <QueryState query={query}>{() => missingState}</QueryState>}
    </Screen>
  );
}
