import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  EmptyState,
  Fab,
  Fade,
  IconTile,
  Screen,
  SegmentedControl,
  Text,
} from '../../components';
import { PHASES, type Objective, type Phase } from '../../features/objectives/objectives';
import type { ProgressCounts } from '../../features/objectives/progress';
import { useCurrentUser } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { hasAccess } from '../../navigation/access';
import { useBreakpoint } from '../../theme';
import { useLiveTag } from '../interactions/useLiveTag';
import { useMarketNames } from '../interactions/useMarketNames';
import { ObjectiveTags } from './components/ObjectiveTags';
import { ProgressSummary } from './components/ProgressSummary';
import { useObjectivesInPhase, useProgressById } from './useObjectives';

function ObjectiveCard(props: { objective: Objective; counts: ProgressCounts | undefined }) {
  const { objective, counts } = props;
  const navigation = useAppNavigation();
  const getMarketNames = useMarketNames();
  return (
    <Card
      className="grow justify-between"
      onPress={() => navigation.navigate('Objective', { objectiveId: objective.id })}
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon="target" tone="gold" />
        <View className="flex-1">
          <Text variant="bodyStrong">{objective.title}</Text>
          <Text variant="secondary" numberOfLines={2}>
            {getMarketNames(objective.marketIds)}
          </Text>
        </View>
      </View>
      <ObjectiveTags objective={objective} />
      {counts && <ProgressSummary counts={counts} />}
    </Card>
  );
}

/** Reps see what runs now. Managers also see scheduled and ended objectives, and create them. */
export function ObjectivesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isMedium } = useBreakpoint();
  const isManager = hasAccess(useCurrentUser(), 'managers');
  const refreshObjectives = useLiveTag('objectives');
  const [phase, setPhase] = useState<Phase>('running');
  const objectives = useObjectivesInPhase(phase);
  const progressById = useProgressById(objectives);
  const createAction = {
    label: t('objectives.form.newTitle'),
    onPress: () => navigation.navigate('ObjectiveForm'),
  };
  return (
    <Screen
      title={t('objectives.title')}
      width="wide"
      onRefresh={refreshObjectives}
      fab={
        isManager &&
        objectives.length > 0 && (
          <Fab accessibilityLabel={createAction.label} onPress={createAction.onPress} />
        )
      }
    >
      {isManager && (
        <SegmentedControl
          accessibilityLabel={t('objectives.title')}
          options={PHASES.map(value => ({ value, label: t(`objectives.phases.${value}`) }))}
          value={phase}
          onChange={setPhase}
          className={isMedium ? 'w-[400px]' : undefined}
        />
      )}
      {objectives.length === 0 ? (
        <EmptyState
          icon="target"
          tone="gold"
          title={t(`objectives.empty.${phase}`)}
          message={t(isManager ? 'objectives.empty.manager' : 'objectives.empty.rep')}
          action={isManager ? { ...createAction, icon: 'plus' } : undefined}
        />
      ) : (
        <View className="-m-1.5 flex-row flex-wrap">
          {objectives.map(objective => (
            <View key={objective.id} className={isMedium ? 'w-1/2 p-1.5' : 'w-full p-1.5'}>
              <Fade style={styles.card}>
                <ObjectiveCard
                  objective={objective}
                  counts={phase === 'scheduled' ? undefined : progressById.get(objective.id)}
                />
              </Fade>
            </View>
          ))}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
