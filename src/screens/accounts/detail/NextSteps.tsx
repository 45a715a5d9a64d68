import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListRow, RowGroup, SectionTitle } from '../../../components';
import { listOpenFollowUps } from '../../../features/calls/followUps';
import type { FollowUp } from '../../../features/calls/types';
import { listUpcomingStops, selectPlan, type Stop } from '../../../features/plan/stops';
import { useAppSelector, useRecords, useToday } from '../../../hooks';
import { capitalizeFirst, useFormatters } from '../../../i18n';
import { useOpenSection } from '../../../navigation';
import { addDays } from '../../../utils/plainDates';
import { CompleteFollowUpButton } from '../../followUps/CompleteFollowUpButton';
import { FollowUpSheet } from '../../followUps/FollowUpSheet';
import { useFollowUpAppearance } from '../../followUps/useFollowUpAppearance';
import { AddToPlanSheet } from '../../plan/AddToPlanSheet';
import type { AccountProps } from './AccountProps';

const MAX_STOP_COUNT = 3;

function StopRow({ stop: { date, note } }: { stop: Stop }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useFormatters();
  const openSection = useOpenSection();
  return (
    <ListRow
      icon="calendar-check-outline"
      overline={t('accounts.nextSteps.visit', { date: formatRelativeDay(date) })}
      title={capitalizeFirst(formatDate(date, 'long'))}
      subtitle={note ?? undefined}
      onPress={() => openSection('Plan', { date })}
    />
  );
}

function FollowUpRow({ followUp, onEdit }: { followUp: FollowUp; onEdit: () => void }) {
  const getAppearance = useFollowUpAppearance();
  // The account needs no naming here, so the follow-up's text is the title.
  const { subtitle: title, ...appearance } = getAppearance(followUp);
  return (
    <ListRow
      {...appearance}
      title={title}
      onPress={onEdit}
      actions={<CompleteFollowUpButton followUpId={followUp.id} name={title} />}
    />
  );
}

interface NextStepsProps extends AccountProps {
  /** True during a visit, when today's stop is no next step. */
  isVisiting?: boolean;
}

/** The user's upcoming stops and open follow-ups at the account, and the buttons that add them. */
export function NextSteps({ account, isVisiting }: NextStepsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const plan = useAppSelector(selectPlan);
  const stops = listUpcomingStops(plan, account.id, isVisiting ? addDays(today, 1) : today);
  const followUps = listOpenFollowUps(useRecords('followUps')).filter(
    followUp => followUp.accountId === account.id,
  );
  const [isPlanning, setIsPlanning] = useState(false);
  const [editing, setEditing] = useState<{ followUp?: FollowUp } | null>(null);
  const hasRows = stops.length > 0 || followUps.length > 0;
  if (account.archived && !hasRows) return null;

  return (
    <>
      <SectionTitle title={t('accounts.nextSteps.title')} />
      {hasRows && (
        <RowGroup>
          {followUps.map(followUp => (
            <FollowUpRow
              key={followUp.id}
              followUp={followUp}
              onEdit={() => setEditing({ followUp })}
            />
          ))}
          {stops.slice(0, MAX_STOP_COUNT).map(stop => (
            <StopRow key={stop.id} stop={stop} />
          ))}
        </RowGroup>
      )}
      {!account.archived && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            size="medium"
            icon="calendar-plus"
            label={t('plan.add.toPlan')}
            onPress={() => setIsPlanning(true)}
            className="grow"
          />
          <Button
            variant="secondary"
            size="medium"
            icon="bell-plus-outline"
            label={t('calls.followUps.add')}
            onPress={() => setEditing({})}
            className="grow"
          />
        </View>
      )}
      <AddToPlanSheet
        accountId={account.id}
        isOpen={isPlanning}
        onClose={() => setIsPlanning(false)}
      />
      {editing && (
        <FollowUpSheet
          account={account}
          followUp={editing.followUp}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
