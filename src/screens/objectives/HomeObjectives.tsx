import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, RowGroup, SectionTitle, StatCard, type StatDetail } from '../../components';
import type { Objective } from '../../features/objectives/objectives';
import { getDoneRatio, sumProgress, type ProgressCounts } from '../../features/objectives/progress';
import { useToday } from '../../hooks';
import { useFormatters } from '../../i18n';
import { useAppNavigation, useOpenSection } from '../../navigation';
import { ProgressSummary } from './components/ProgressSummary';
import { useObjectivesInPhase, useProgressById } from './useObjectives';
import { isEndingSoon, useObjectiveText } from './useObjectiveText';

const VISIBLE_OBJECTIVE_COUNT = 3;

/** An objective is open while it runs and some account has yet to complete it. */
function useOpenObjectives() {
  const runningObjectives = useObjectivesInPhase('running');
  const progressById = useProgressById(runningObjectives);
  const objectives = runningObjectives.filter(({ id }) => {
    const counts = progressById.get(id);
    return !counts || getDoneRatio(counts) < 1;
  });
  const total = sumProgress(runningObjectives.flatMap(({ id }) => progressById.get(id) ?? []));
  return { objectives, progressById, total };
}

export function ObjectivesStat() {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatPercent } = useFormatters();
  const openSection = useOpenSection();
  const today = useToday();
  const { objectives, total } = useOpenObjectives();

  const details: StatDetail[] = [];
  const nextToEnd = objectives.at(0);
  if (nextToEnd) {
    const count = objectives.filter(({ endDate }) => endDate === nextToEnd.endDate).length;
    const style = isEndingSoon(nextToEnd, today) ? 'weekdayShort' : 'short';
    const label = t('objectives.home.ending', { count, day: formatDate(nextToEnd.endDate, style) });
    details.push({ value: formatNumber(count), label });
  }
  if (total.accountCount > 0) {
    details.push({ value: formatPercent(getDoneRatio(total)), label: t('objectives.home.done') });
  }
  return (
    <StatCard
      label={t('objectives.title')}
      icon="target"
      tone="gold"
      value={t('objectives.home.openCount', { count: objectives.length })}
      details={details.length > 0 ? details : [{ label: t('objectives.home.noneRunning') }]}
      onPress={() => openSection('Objectives')}
    />
  );
}

function OpenObjectiveRow(props: { objective: Objective; counts: ProgressCounts | undefined }) {
  const { objective, counts } = props;
  const navigation = useAppNavigation();
  const { supplierName, schedule } = useObjectiveText(objective);
  return (
    <ListRow
      icon="target"
      tone="gold"
      title={objective.title}
      subtitle={[supplierName, schedule].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Objective', { objectiveId: objective.id })}
    >
      {counts && (
        <View className="mt-2">
          <ProgressSummary counts={counts} />
        </View>
      )}
    </ListRow>
  );
}

export function OpenObjectives() {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const { objectives, progressById } = useOpenObjectives();
  if (objectives.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('objectives.home.title')}
        action={{
          label: t('common.actions.seeAll'),
          accessibilityLabel: t('objectives.home.seeAll'),
          onPress: () => openSection('Objectives'),
        }}
      />
      <RowGroup>
        {objectives.slice(0, VISIBLE_OBJECTIVE_COUNT).map(objective => (
          <OpenObjectiveRow
            key={objective.id}
            objective={objective}
            counts={progressById.get(objective.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
