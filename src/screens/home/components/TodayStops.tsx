import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  SectionTitle,
  StatCard,
} from '../../../components';
import { measureStopsM } from '../../../features/plan/dayRoute';
import type { Stop } from '../../../features/plan/stops';
import { selectOpenVisit } from '../../../features/visits/visits';
import { useAppSelector, useExternalApps, usePosition } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useOpenSection } from '../../../navigation';
import { computeDistanceM } from '../../../utils/geo';
import type { PlainDate } from '../../../utils/plainDates';
import { CallAccountButton } from '../../calls/CallAccountButton';
import { AddStopsSheet } from '../../plan/AddStopsSheet';
import { StopTile, useStopSummary } from '../../plan/stopAppearance';
import { StopSheet } from '../../plan/StopSheet';
import { useStartVisit } from '../../visits/useStartVisit';

export function VisitsTodayStat({ stops }: { stops: Stop[] }) {
  const { t } = useTranslation();
  const { formatNumber, formatDistance } = useFormatters();
  const openSection = useOpenSection();
  const doneCount = stops.filter(stop => stop.completedVisit).length;
  return (
    <StatCard
      label={t('home.visits.label')}
      icon="map-marker-check-outline"
      value={t('home.visits.progress', { done: doneCount, total: stops.length })}
      details={[
        { value: formatNumber(stops.length - doneCount), label: t('home.toGo') },
        ...(stops.length > 1 ? [{ value: formatDistance(measureStopsM(stops)) }] : []),
      ]}
      onPress={() => openSection('Plan')}
    />
  );
}

interface NextStopProps {
  stop: Stop;
  index: number;
  onOpen: () => void;
}

function NextStop({ stop, index, onOpen }: NextStopProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { position } = usePosition();
  const { openAddress } = useExternalApps();
  const { startVisit, startingAccountId } = useStartVisit();
  const getSummary = useStopSummary(stop.date);
  const { account } = stop;
  const distance = position && formatDistance(computeDistanceM(position, account));
  return (
    <View className="bg-primary/12">
      <ListRow
        overline={[t('home.visits.nextStop'), distance].filter(Boolean).join(' · ')}
        leading={<IconTile isFilled text={String(index + 1)} />}
        title={account.name}
        subtitle={getSummary(stop)}
        onPress={onOpen}
      />
      <View className="flex-row gap-2 px-4 pb-4">
        <Button
          size="medium"
          icon="map-marker-check"
          label={t('visits.start')}
          isLoading={startingAccountId !== null}
          onPress={() => startVisit(account.id)}
          className="flex-1"
        />
        <IconButton
          variant="outline"
          icon="directions"
          accessibilityLabel={t('accounts.overview.openInMaps', { address: account.address })}
          onPress={() => openAddress(account.address)}
        />
        <CallAccountButton account={account} />
      </View>
    </View>
  );
}

export function TodayStops({ stops, today }: { stops: Stop[]; today: PlainDate }) {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const getSummary = useStopSummary(today);
  const openVisit = useAppSelector(selectOpenVisit);
  const [isAdding, setIsAdding] = useState(false);
  const [openStopId, setOpenStopId] = useState<string | null>(null);
  const openStop = stops.find(stop => stop.id === openStopId);
  const nextStop = stops.find(
    stop =>
      !stop.completedVisit && !stop.account.archived && stop.accountId !== openVisit?.accountId,
  );

  function renderStop(stop: Stop, index: number) {
    const showStop = () => setOpenStopId(stop.id);
    return stop === nextStop ? (
      <NextStop key={stop.id} stop={stop} index={index} onOpen={showStop} />
    ) : (
      <ListRow
        key={stop.id}
        leading={<StopTile stop={stop} index={index} today={today} size="medium" />}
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
        action={{ label: t('home.visits.openPlan'), onPress: () => openSection('Plan') }}
      />
      {stops.length > 0 ? (
        <RowGroup>{stops.map(renderStop)}</RowGroup>
      ) : (
        <EmptyState
          isCompact
          icon="calendar-blank-outline"
          title={t('home.visits.empty')}
          action={{ label: t('plan.add.title'), onPress: () => setIsAdding(true) }}
        />
      )}
      {isAdding && <AddStopsSheet date={today} onClose={() => setIsAdding(false)} />}
      {openStop && <StopSheet stop={openStop} onClose={() => setOpenStopId(null)} />}
    </>
  );
}
