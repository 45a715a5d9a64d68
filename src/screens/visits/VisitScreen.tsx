import { skipToken } from '@reduxjs/toolkit/query';

import { useCurrentUser, useRecord } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { useGetVisitQuery } from '../../services/generatedApi';
import { UnavailableScreen } from '../interactions/UnavailableScreen';
import { OpenVisit } from './OpenVisit';
import { PastVisit } from './PastVisit';

export function VisitScreen({ route }: ScreenProps<'Visit'>) {
  const { visitId } = route.params;
  const user = useCurrentUser();
  const replicatedVisit = useRecord('visits', visitId);
  const query = useGetVisitQuery(replicatedVisit ? skipToken : { visitId });
  const visit = replicatedVisit ?? query.currentData;
  const account = useRecord('accounts', visit?.accountId);

  if (visit && account) {
    const VisitView = visit.status === 'open' && visit.userId === user.id ? OpenVisit : PastVisit;
    return <VisitView visit={visit} account={account} />;
  }
  return <UnavailableScreen kind="visit" query={visit ? null : query} />;
}
