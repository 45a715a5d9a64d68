import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionMenu,
  Button,
  Column,
  Columns,
  Hero,
  ProgressBar,
  RowGroup,
  Screen,
  SectionTitle,
  Text,
  useConfirm,
  useToast,
} from '../../components';
import { endVisit } from '../../features/visits/visits';
import { useAction, useAppDispatch, useIsOnline, useNow, useRecords } from '../../hooks';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { NextSteps } from '../accounts/detail/NextSteps';
import { VisitTalkingPoints } from '../insights/VisitTalkingPoints';
import { LatestNote } from '../notes/LatestNote';
import { NoteEditor, useHasNoteDraft } from '../notes/NoteEditor';
import { SaveNoteButton } from '../notes/SaveNoteButton';
import { CheckInNotice, useCheckInDistance } from './CheckInNotice';
import { CheckOutSheet } from './CheckOutSheet';
import { useCompleteVisit } from './useCompleteVisit';
import { computeProgress, useVisitTasks } from './useVisitTasks';
import { VisitNotes } from './VisitNotes';
import { LeftOpenNotice, PlanNoteNotice } from './VisitReminders';
import type { VisitProps } from './VisitTask';
import { VisitTaskRow } from './VisitTaskRow';

function ElapsedTime({ since }: { since: string }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const seconds = Math.max(0, Math.floor((useNow(1000) - Date.parse(since)) / 1000));
  const duration = formatDuration(seconds);
  return (
    <Text
      variant="secondaryStrong"
      color="onBrand"
      aria-label={t('visits.elapsed', { duration })}
      maxFontSizeMultiplier={1.3}
    >
      {seconds < 3600 ? moment.utc(seconds * 1000).format('m:ss') : duration}
    </Text>
  );
}

export function OpenVisit({ visit, account }: VisitProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const completeVisit = useCompleteVisit();
  const isOnline = useIsOnline();
  const { runAction, isRunning } = useAction();
  const [isCheckingOut, setIsCheckingOut] = useState(false);
  const tasks = useVisitTasks({ visit, account });
  const noteTarget = { accountId: account.id, visitId: visit.id };
  const notes = useRecords('notes').filter(note => note.visitId === visit.id);
  const hasNoteDraft = useHasNoteDraft(noteTarget);
  const noteCount = notes.length + (hasNoteDraft ? 1 : 0);
  const distance = useCheckInDistance(visit);
  const checkedIn = t('visits.checkedIn', { time: formatTime(visit.checkInAt) });

  async function checkOut() {
    if (!(await completeVisit(visit))) return;
    showToast({
      message: t(isOnline ? 'visits.checkOut.completed' : 'visits.checkOut.completedOffline'),
    });
    navigation.goBack();
  }

  async function abandonVisit() {
    const isConfirmed = await confirm({
      title: t('visits.actions.abandonTitle'),
      message: t('visits.actions.abandonMessage'),
      confirmLabel: t('visits.actions.abandon'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(endVisit(visit, 'abandoned'));
    showToast({ tone: 'primary', message: t('visits.actions.abandoned') });
    navigation.goBack();
  }

  return (
    <Screen
      title={t('visits.title')}
      width="wide"
      hero={
        <Hero title={account.name} subtitle={`${checkedIn} · ${distance}`}>
          <ProgressBar
            tone="header"
            progress={computeProgress(tasks, noteCount > 0)}
            accessibilityLabel={t('visits.progress')}
          />
        </Hero>
      }
      actions={
        <>
          <ElapsedTime since={visit.checkInAt} />
          <ActionMenu
            variant="header"
            title={account.name}
            actions={[
              {
                label: t('visits.actions.viewAccount'),
                icon: 'store-outline',
                onPress: () => navigation.navigate('AccountDetail', { accountId: account.id }),
              },
              {
                label: t('visits.actions.abandon'),
                icon: 'close-circle-outline',
                isDestructive: true,
                onPress: () => runAction(abandonVisit),
              },
            ]}
          />
        </>
      }
      footer={
        <Button
          icon="check"
          label={t('visits.checkOut.button')}
          onPress={() => setIsCheckingOut(true)}
          className="flex-1"
        />
      }
    >
      <LeftOpenNotice visit={visit} />
      <CheckInNotice visit={visit} account={account} />
      <Columns>
        <Column>
          <PlanNoteNotice visit={visit} />
          {tasks.length > 0 && (
            <RowGroup>
              {tasks.map(task => (
                <VisitTaskRow key={task.title} task={task} onPress={task.onPress} />
              ))}
            </RowGroup>
          )}
          <SectionTitle title={t('accounts.notes.label')} />
          <NoteEditor target={noteTarget} />
          {hasNoteDraft && <SaveNoteButton target={noteTarget} variant="secondary" size="medium" />}
          <VisitNotes notes={notes} />
        </Column>
        <Column>
          <VisitTalkingPoints visit={visit} account={account} />
          <LatestNote accountId={account.id} excludedVisitId={visit.id} />
          <NextSteps account={account} isVisiting />
        </Column>
      </Columns>
      <CheckOutSheet
        isOpen={isCheckingOut}
        onClose={() => setIsCheckingOut(false)}
        subtitle={`${account.name} · ${checkedIn}`}
        tasks={tasks}
        noteCount={noteCount}
        isCompleting={isRunning}
        onComplete={() => runAction(checkOut)}
      />
    </Screen>
  );
}
