import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListRow, Sheet } from '../../components';
import { buildStopNoteWrite } from '../../features/plan/planWrites';
import { MAX_PLAN_NOTE_LENGTH, selectPlan, type Stop } from '../../features/plan/stops';
import { useAppSelector, useEnqueueWrite, useExternalApps } from '../../hooks';
import { capitalizeFirst, useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { TextEditSheet } from '../notes/TextEditSheet';
import { useStartVisit } from '../visits/useStartVisit';
import { DayPickerSheet } from './components/DayPickerSheet';
import { useStopActions } from './useStopActions';

interface StopSheetProps {
  stop: Stop;
  onClose: () => void;
}

function VisitButton({ stop: { accountId, completedVisit }, onClose }: StopSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { startVisit, isStarting, openVisit } = useStartVisit();
  const isVisiting = openVisit?.accountId === accountId;
  const isDone = completedVisit && !isVisiting;

  async function showVisit() {
    if (isDone) {
      navigation.navigate('Visit', { visitId: completedVisit.id });
    } else {
      await startVisit(accountId);
    }
    onClose();
  }

  const startLabel = t(isVisiting ? 'visits.resume' : 'visits.start');
  return (
    <Button
      variant={isDone ? 'secondary' : 'primary'}
      icon="map-marker-check"
      label={isDone ? t('plan.stop.viewVisit') : startLabel}
      isLoading={isStarting}
      onPress={showVisit}
      className="flex-1"
    />
  );
}

export function StopSheet({ stop, onClose }: StopSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { openAddress } = useExternalApps();
  const enqueueWrite = useEnqueueWrite();
  const plan = useAppSelector(selectPlan);
  const { index, stopCount, moveToIndex, moveToDate, removeStop } = useStopActions(plan, stop);
  const [subsheet, setSubsheet] = useState<'note' | 'day' | null>(null);
  const { account } = stop;
  const closeSubsheet = () => setSubsheet(null);
  const position = t('plan.stop.position', { number: index + 1, total: stopCount });

  return (
    <>
      <Sheet
        isOpen
        onClose={onClose}
        title={account.name}
        subtitle={`${capitalizeFirst(formatDate(stop.date, 'long'))} · ${position}`}
        footer={<VisitButton stop={stop} onClose={onClose} />}
      >
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            size="medium"
            icon="arrow-up"
            label={t('plan.stop.earlier')}
            isDisabled={index === 0}
            onPress={() => moveToIndex(index - 1)}
            className="flex-1"
          />
          <Button
            variant="secondary"
            size="medium"
            icon="arrow-down"
            label={t('plan.stop.later')}
            isDisabled={index === stopCount - 1}
            onPress={() => moveToIndex(index + 1)}
            className="flex-1"
          />
        </View>
        <View className="-mx-4 -my-2">
          <ListRow
            icon="note-text-outline"
            tone="gold"
            title={t(stop.note ? 'plan.stop.note' : 'accounts.notes.add')}
            subtitle={stop.note ?? undefined}
            onPress={() => setSubsheet('note')}
          />
          <ListRow
            icon="directions"
            title={t('plan.stop.directions')}
            subtitle={account.address}
            onPress={() => openAddress(account.address)}
          />
          <ListRow
            icon="store-outline"
            title={t('plan.stop.openAccount')}
            onPress={() => {
              onClose();
              navigation.navigate('AccountDetail', { accountId: account.id });
            }}
          />
          <ListRow
            icon="calendar-arrow-right"
            title={t('plan.stop.move')}
            onPress={() => setSubsheet('day')}
          />
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('plan.stop.remove')}
            trailing={null}
            onPress={() => {
              onClose();
              removeStop();
            }}
          />
        </View>
      </Sheet>
      {subsheet === 'note' && (
        <TextEditSheet
          title={t('plan.stop.note')}
          subtitle={account.name}
          draftKey={`plan/stop/${stop.id}`}
          savedText={stop.note ?? ''}
          maxLength={MAX_PLAN_NOTE_LENGTH}
          onSave={text => enqueueWrite(buildStopNoteWrite(stop, text))}
          onClose={closeSubsheet}
        />
      )}
      {subsheet === 'day' && (
        <DayPickerSheet
          title={t('plan.stop.move')}
          subtitle={account.name}
          accountId={account.id}
          weekDate={stop.date}
          onSelect={date => {
            onClose();
            moveToDate(date);
          }}
          onClose={closeSubsheet}
        />
      )}
    </>
  );
}
