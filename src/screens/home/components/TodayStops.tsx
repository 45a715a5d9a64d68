import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, Notice, RowGroup, SectionTitle } from '../../../components';
import { selectDayNote, type Stop } from '../../../features/plan/stops';
import { selectOpenVisit, type Visit } from '../../../features/visits/visits';
import { useAppSelector, useRecord } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useAppNavigation, useOpenSection } from '../../../navigation';
import { AddStopsSheet } from '../../plan/AddStopsSheet';
import { StopTile, useStopSummary } from '../../plan/stopAppearance';
import { StopSheet } from '../../plan/StopSheet';
import type { Workday } from '../useWorkday';
import { NextStop } from './NextStop';

function UnplannedVisitRow({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const account = useRecord('accounts', visit.accountId);
  const visited = t('plan.stop.visited', { time: formatTime(visit.checkInAt) });
  return (
    <ListRow
      icon="check"
      tone="success"
      title={account?.name ?? t('visits.title')}
      subtitle={`${visited} · ${t('home.visits.unplanned')}`}
      onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
    />
  );
}

/** The day's note, its remaining stops, and then the visits that are done. */
export function TodayStops({ workday: { date, stops, unplannedVisits } }: { workday: Workday }) {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const getSummary = useStopSummary(date);
  const openVisit = useAppSelector(selectOpenVisit);
  const dayNote = useAppSelector(state => selectDayNote(state, date));
  const [isAdding, setIsAdding] = useState(false);
  const [openStopId, setOpenStopId] = useState<string | null>(null);
  const openStop = stops.find(stop => stop.id === openStopId);
  const remainingStops = stops.filter(stop => !stop.completedVisit);
  const visitedStops = stops.filter(stop => stop.completedVisit);
  const nextStop = remainingStops.find(
    stop => !stop.account.archived && stop.accountId !== openVisit?.accountId,
  );

  function renderStop(stop: Stop) {
    const index = stops.indexOf(stop);
    const showStop = () => setOpenStopId(stop.id);
    return stop === nextStop ? (
      <NextStop key={stop.id} stop={stop} index={index} onOpen={showStop} />
    ) : (
      <ListRow
        key={stop.id}
        leading={<StopTile stop={stop} index={index} today={date} size="medium" />}
        title={stop.account.name}
        subtitle={getSummary(stop)}
        onPress={showStop}
      />
    );
  }

  return (
    <>
      <SectionTitle
        title={t('home.visits.title')}
        action={{ label: t('home.visits.openPlan'), onPress: () => openSection('Plan', { date }) }}
      />
      {dayNote && <Notice tone="gold" icon="note-text-outline" message={dayNote.text} />}
      {stops.length + unplannedVisits.length > 0 ? (
        <RowGroup>
          {[...remainingStops, ...visitedStops].map(renderStop)}
          {unplannedVisits.map(visit => (
            <UnplannedVisitRow key={visit.id} visit={visit} />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          isCompact
          icon="calendar-blank-outline"
          title={t('home.visits.empty')}
          action={{ label: t('plan.add.title'), onPress: () => setIsAdding(true) }}
        />
      )}
      {isAdding && <AddStopsSheet date={date} onClose={() => setIsAdding(false)} />}
      {openStop && <StopSheet stop={openStop} onClose={() => setOpenStopId(null)} />}
    </>
  );
}
