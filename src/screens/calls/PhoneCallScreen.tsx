import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, DetailList, Hero, Screen, SectionTitle, Tag, Text } from '../../components';
import type { Account } from '../../features/accounts/types';
import { buildCallNoteWrite } from '../../features/calls/callWrites';
import type { PhoneCall } from '../../features/calls/types';
import { MAX_NOTE_LENGTH } from '../../features/notes/notes';
import { useCurrentUser, useEnqueueWrite, useRecord } from '../../hooks';
import { useFormatters } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useGetPhoneCallQuery } from '../../services/generatedApi';
import { CallTasks } from '../interactions/CallTasks';
import { UnavailableScreen } from '../interactions/UnavailableScreen';
import { TextEditSheet } from '../notes/TextEditSheet';
import { OUTCOME_APPEARANCE } from './outcomeAppearance';

function PhoneCallDetail({ call, account }: { call: PhoneCall; account: Account }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatters();
  const navigation = useAppNavigation();
  const enqueueWrite = useEnqueueWrite();
  const isOwn = useCurrentUser().id === call.userId;
  const caller = useRecord('users', call.userId);
  const contact = useRecord('contacts', call.contactId);
  const [isEditing, setIsEditing] = useState(false);

  const outcomeTag = (
    <Tag {...OUTCOME_APPEARANCE[call.outcome]} label={t(`calls.outcomes.${call.outcome}`)} />
  );
  const editAction = { label: t('common.actions.edit'), onPress: () => setIsEditing(true) };
  return (
    <Screen
      title={t('calls.call')}
      hero={<Hero title={account.name} subtitle={formatDateTime(call.calledAt)} />}
      footer={
        <Button
          variant="secondary"
          icon="store-outline"
          label={t('plan.stop.openAccount')}
          onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
          className="flex-1"
        />
      }
    >
      <DetailList
        items={[
          { label: t('calls.fields.outcome'), value: outcomeTag },
          { label: t('calls.fields.contact'), value: contact?.name },
          { label: t('calls.fields.caller'), value: caller?.name },
          {
            label: t('calls.fields.duration'),
            value: call.durationSeconds && formatDuration(call.durationSeconds),
          },
        ]}
      />
      <SectionTitle title={t('calls.fields.note')} action={isOwn ? editAction : undefined} />
      <Card>
        <Text selectable color={call.note ? 'foreground' : 'muted'}>
          {call.note ?? t('calls.detail.noNote')}
        </Text>
      </Card>
      <CallTasks call={call} account={account} />
      {isEditing && (
        <TextEditSheet
          title={t('calls.fields.note')}
          subtitle={account.name}
          draftKey={`call-note/${call.id}`}
          savedText={call.note ?? ''}
          maxLength={MAX_NOTE_LENGTH}
          onSave={text => enqueueWrite(buildCallNoteWrite(call.id, text))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

export function PhoneCallScreen({ route }: ScreenProps<'PhoneCall'>) {
  const { callId } = route.params;
  const replicatedCall = useRecord('phoneCalls', callId);
  const query = useGetPhoneCallQuery(replicatedCall ? skipToken : { callId });
  const call = replicatedCall ?? query.currentData;
  const account = useRecord('accounts', call?.accountId);
  if (call && account) return <PhoneCallDetail call={call} account={account} />;
  return <UnavailableScreen kind="call" query={call ? null : query} />;
}
