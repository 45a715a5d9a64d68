import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';
import type { Account } from '../../features/accounts/types';
import type { Interaction } from '../../features/interactions/interactions';
import { useCurrentUser, useRecord } from '../../hooks';

interface InteractionGateProps {
  title: string;
  interaction: Interaction;
  children: (account: Account) => ReactNode;
}

/** Renders `children` only for the user's own visit or call, which a URL need not name. */
export function InteractionGate({ title, interaction, children }: InteractionGateProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const account = useRecord('accounts', interaction.accountId);
  const visit = useRecord('visits', interaction.visitId);
  const call = useRecord('phoneCalls', interaction.callId);
  const record = visit ?? call;
  if (account && record?.userId === user.id && record.accountId === account.id) {
    return children(account);
  }
  return (
    <Screen title={title}>
      <EmptyState
        icon="map-marker-off-outline"
        title={t('objectives.noInteraction.title')}
        message={t('objectives.noInteraction.message')}
      />
    </Screen>
  );
}
