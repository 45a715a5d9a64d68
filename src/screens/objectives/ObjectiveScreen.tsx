import { useTranslation } from 'react-i18next';

import { Hero, IconButton, Screen } from '../../components';
import type { Objective } from '../../features/objectives/objectives';
import { useCurrentUser, useRecord } from '../../hooks';
import { useFormatters } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { hasAccess } from '../../navigation/access';
import { useLiveTag } from '../interactions/useLiveTag';
import { useMarketNames } from '../interactions/useMarketNames';
import { MissingObjectiveScreen } from './components/MissingObjectiveScreen';
import { OrgProgress } from './progress/OrgProgress';
import { RepProgress } from './progress/RepProgress';

function ObjectiveDetail({ objective }: { objective: Objective }) {
  const { id: objectiveId, startDate, endDate } = objective;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const navigation = useAppNavigation();
  const isManager = hasAccess(useCurrentUser(), 'managers');
  const getMarketNames = useMarketNames();
  const refreshObjectives = useLiveTag('objectives');
  return (
    <Screen
      title={t('objectives.objective')}
      width="wide"
      hero={
        <Hero
          title={objective.title}
          subtitle={`${formatDateRange(startDate, endDate)} · ${getMarketNames(objective.marketIds)}`}
        />
      }
      actions={
        isManager && (
          <IconButton
            variant="header"
            icon="pencil-outline"
            accessibilityLabel={t('objectives.form.editTitle')}
            onPress={() => navigation.navigate('ObjectiveForm', { objectiveId })}
          />
        )
      }
      onRefresh={refreshObjectives}
    >
      {isManager ? <OrgProgress objective={objective} /> : <RepProgress objective={objective} />}
    </Screen>
  );
}

export function ObjectiveScreen({ route }: ScreenProps<'Objective'>) {
  const objective = useRecord('objectives', route.params.objectiveId);
  return objective ? (
    <ObjectiveDetail key={objective.id} objective={objective} />
  ) : (
    <MissingObjectiveScreen />
  );
}
