import { useTranslation } from 'react-i18next';

import { Card, Hero, IconButton, QueryState, Screen, Text } from '../../components';
import type { Objective } from '../../features/objectives/objectives';
import { useCurrentUser, useRecord } from '../../hooks';
import { useFormatters } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { hasAccess } from '../../navigation/access';
import { useListOwnerProgressQuery } from '../../services/generatedApi';
import { useLiveTag } from '../interactions/useLiveTag';
import { useMarketNames } from '../interactions/useMarketNames';
import { MissingObjectiveScreen } from './components/MissingObjectiveScreen';
import { ObjectiveTags } from './components/ObjectiveTags';
import { ProgressReview } from './components/ProgressReview';

function ObjectiveDetail({ objective }: { objective: Objective }) {
  const { id: objectiveId, startDate, endDate } = objective;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const navigation = useAppNavigation();
  const isManager = hasAccess(useCurrentUser(), 'managers');
  const getMarketNames = useMarketNames();
  const refreshObjectives = useLiveTag('objectives');
  const query = useListOwnerProgressQuery({ objectiveId });
  const brief = (
    <Card>
      {!!objective.description && <Text>{objective.description}</Text>}
      <ObjectiveTags objective={objective} />
    </Card>
  );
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
      {!query.currentData && brief}
      <QueryState query={query} isCompact>
        {({ items }) => (
          <ProgressReview objectiveId={objectiveId} owners={items}>
            {brief}
          </ProgressReview>
        )}
      </QueryState>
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
