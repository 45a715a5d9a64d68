import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../overlay/ChoiceDialog';

/** Returns a function that resolves to true if the user agrees to discard unsaved input. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.actions.discard'),
      cancelLabel: t('common.actions.keepEditing'),
      isDestructive: true,
    });
}

/**
 * Asks before the user leaves a screen while `isDirty` is true, then calls `onDiscard`.
 * Returns a function that disables the guard; call it before navigating after a save.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (!isDisabledRef.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    isDisabledRef.current = true;
  };
}
