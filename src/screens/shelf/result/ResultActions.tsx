import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, IconButton, useConfirm, useToast, type MenuAction } from '../../../components';
import type { ShelfPhoto } from '../../../features/shelf/types';
import { deleteShelfPhoto, restartAnalysis } from '../../../features/shelf/writes';
import {
  useAction,
  useAppDispatch,
  useCurrentUser,
  useEnqueueWrite,
  useRecord,
} from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { ShelfCamera } from '../ShelfCamera';
import type { ShelfEditor } from './useShelfEditor';

/** The header's controls, for a user who may change the photo. */
export function ResultActions({ photo, editor }: { photo: ShelfPhoto; editor: ShelfEditor }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const enqueueWrite = useEnqueueWrite();
  const dispatch = useAppDispatch();
  const { runAction } = useAction();
  const user = useCurrentUser();
  const visit = useRecord('visits', photo.visitId);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const canTakePhoto = visit?.status === 'open' && visit.userId === user.id;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('shelf.result.deleteTitle'),
      message: t('shelf.result.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteShelfPhoto(photo.id));
    editor.discardEdits();
    showToast({ message: t('shelf.result.deleted') });
    navigation.goBack();
  }

  const actions: MenuAction[] = [];
  if (editor.isDirty) {
    actions.push({ label: t('shelf.result.discard'), icon: 'undo', onPress: editor.discardEdits });
  } else if (photo.status === 'done') {
    actions.push({
      label: t('shelf.result.analyseAgain'),
      description: t('shelf.result.analyseAgainHint'),
      icon: 'refresh',
      onPress: () => enqueueWrite(restartAnalysis(photo.id)),
    });
  }
  actions.push({
    label: t('shelf.result.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => runAction(confirmDeletion),
  });

  return (
    <>
      {canTakePhoto && !editor.isDirty && (
        <IconButton
          variant="header"
          icon="camera-plus-outline"
          accessibilityLabel={t('shelf.photos.takeAnother')}
          onPress={() => setIsCameraOpen(true)}
        />
      )}
      <ActionMenu variant="header" title={t('shelf.result.title')} actions={actions} />
      {canTakePhoto && isCameraOpen && (
        <ShelfCamera
          visit={visit}
          onClose={() => setIsCameraOpen(false)}
          onQueued={photoId => navigation.navigate('ShelfResult', { photoId })}
        />
      )}
    </>
  );
}
