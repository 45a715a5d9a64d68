import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Hero, RowGroup, Screen, SectionTitle } from '../../components';
import type { Account } from '../../features/accounts/types';
import type { Interaction } from '../../features/interactions/interactions';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { InteractionGate } from '../interactions/InteractionGate';
import { AccountObjectiveRow } from './components/ExecutionRow';
import { useObjectiveChecklist } from './useObjectivesTask';

const GROUPS = ['open', 'recorded', 'doneEarlier'] as const;

function ObjectiveChecklist(props: { interaction: Interaction; account: Account }) {
  const { interaction, account } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const checklist = useObjectiveChecklist(interaction, account);
  const groups = GROUPS.filter(group => checklist[group].length > 0);
  return (
    <Screen
      title={t('objectives.title')}
      hero={<Hero title={account.name} />}
      footer={
        <Button
          variant={checklist.open.length === 0 ? 'primary' : 'secondary'}
          label={t(interaction.visitId ? 'objectives.backToVisit' : 'objectives.backToCall')}
          onPress={navigation.goBack}
          className="flex-1"
        />
      }
    >
      {groups.length === 0 && (
        <EmptyState icon="target" title={t('objectives.account.emptyTitle')} />
      )}
      {groups.map(group => (
        <Fragment key={group}>
          <SectionTitle title={t(`objectives.checklist.${group}`)} />
          <RowGroup>
            {checklist[group].map(item => (
              <AccountObjectiveRow
                key={item.objective.id}
                item={item}
                onPress={() =>
                  navigation.navigate('ObjectiveExecution', {
                    ...interaction,
                    objectiveId: item.objective.id,
                  })
                }
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}

export function ObjectiveChecklistScreen({ route }: ScreenProps<'ObjectiveChecklist'>) {
  const { t } = useTranslation();
  return (
    <InteractionGate title={t('objectives.title')} interaction={route.params}>
      {account => <ObjectiveChecklist interaction={route.params} account={account} />}
    </InteractionGate>
  );
}
