import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Hero, Screen, SectionTitle } from '../../components';
import type { Account } from '../../features/accounts/types';
import type { Interaction } from '../../features/interactions/interactions';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { InteractionGate } from '../interactions/InteractionGate';
import { OpenSurveyRows } from './OpenSurveyRows';
import { RecordedSurveys } from './RecordedSurveys';
import { useSurveyChecklist } from './useSurveyChecklist';

function SurveyChecklist({ interaction, account }: { interaction: Interaction; account: Account }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useSurveyChecklist(interaction, account);
  const openItems = items.filter(item => item.status !== 'submitted');
  return (
    <Screen
      title={t('surveys.title')}
      hero={<Hero title={account.name} />}
      footer={
        <Button
          variant={openItems.length === 0 ? 'primary' : 'secondary'}
          label={t(interaction.visitId ? 'objectives.backToVisit' : 'objectives.backToCall')}
          onPress={navigation.goBack}
          className="flex-1"
        />
      }
    >
      {items.length === 0 && (
        <EmptyState icon="clipboard-check-outline" title={t('surveys.noneDue')} />
      )}
      {openItems.length > 0 && (
        <>
          <SectionTitle title={t('objectives.checklist.open')} />
          <OpenSurveyRows interaction={interaction} items={openItems} />
        </>
      )}
      <RecordedSurveys interaction={interaction} />
    </Screen>
  );
}

export function SurveyChecklistScreen({ route }: ScreenProps<'SurveyChecklist'>) {
  const { t } = useTranslation();
  return (
    <InteractionGate title={t('surveys.title')} interaction={route.params}>
      {account => <SurveyChecklist interaction={route.params} account={account} />}
    </InteractionGate>
  );
}
