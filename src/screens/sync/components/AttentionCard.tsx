import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Notice, Text, useConfirm } from '../../../components';
import {
  getEditableValues,
  getLatestWritePerSubject,
} from '../../../features/pending/writeContent';
import {
  useAppDispatch,
  useAppStore,
  useErrorMessage,
  useRecord,
  useSubmission,
} from '../../../hooks';
import {
  discardWrite,
  findOrphanedWrites,
  resolveToExistingRecord,
  retryWrite,
  selectWrites,
  type AttentionItem,
} from '../../../sync';
import { EditWriteSheet } from './EditWriteSheet';
import { WriteRow } from './WriteRow';

export function AttentionCard({ write, dependents }: AttentionItem) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const { submit, errorMessage } = useSubmission();
  const [isEditing, setIsEditing] = useState(false);
  const isCreation = write.changes[0]?.type === 'create';
  const existingAccount = useRecord('accounts', isCreation ? write.error?.existingId : null);
  const isEditable = Object.keys(getEditableValues(write)).length > 0;
  const waitingWrites = getLatestWritePerSubject(dependents);

  const confirmDiscard = async () => {
    const orphans = findOrphanedWrites(selectWrites(store.getState()), write);
    const count = getLatestWritePerSubject(orphans).length;
    const isConfirmed = await confirm({
      title: t('sync.attention.discardTitle'),
      message:
        count > 0
          ? t('sync.attention.discardWithDependents', { count })
          : t('sync.attention.discardMessage'),
      confirmLabel: t('common.actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submit(() => dispatch(discardWrite(write.id)));
    }
  };

  return (
    <Card isPadded={false} testID="attention-item">
      <WriteRow write={write} tone="danger" />
      <View className="gap-3 px-4 pb-4">
        <Notice tone="danger" message={errorMessage ?? getErrorMessage(write.error)} />
        {existingAccount && (
          <Button
            size="medium"
            icon="call-merge"
            label={t('sync.attention.useExisting', { name: existingAccount.name })}
            onPress={() =>
              submit(() => dispatch(resolveToExistingRecord(write.id, existingAccount.id)))
            }
          />
        )}
        <View className="flex-row flex-wrap gap-2">
          {isEditable && (
            <Button
              size="medium"
              variant="secondary"
              label={t('common.actions.edit')}
              onPress={() => setIsEditing(true)}
              className="grow"
            />
          )}
          <Button
            size="medium"
            variant="secondary"
            label={t('sync.attention.retry')}
            onPress={() => submit(() => dispatch(retryWrite(write.id)))}
            className="grow"
          />
          <Button
            size="medium"
            variant="dangerOutline"
            label={t('common.actions.discard')}
            onPress={confirmDiscard}
            className="grow"
          />
        </View>
      </View>
      {waitingWrites.length > 0 && (
        <View className="border-t border-border pt-3">
          <Text variant="label" className="px-4">
            {t('sync.attention.waiting', { count: waitingWrites.length })}
          </Text>
          {waitingWrites.map(waitingWrite => (
            <WriteRow key={waitingWrite.id} write={waitingWrite} tone="neutral" />
          ))}
        </View>
      )}
      {isEditing && <EditWriteSheet write={write} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
