import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '../../../components';
import { useAction } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { AddBrandSheet } from './AddBrandSheet';
import type { ShelfEditor } from './useShelfEditor';

/** `canEdit` is false until the analysis has ended. */
export function ResultFooter({ editor, canEdit }: { editor: ShelfEditor; canEdit: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { runAction } = useAction();
  const [isAddingBrand, setIsAddingBrand] = useState(false);

  async function saveCounts() {
    if (await editor.saveEdits()) showToast({ message: t('shelf.result.saved') });
  }

  return (
    <>
      {canEdit && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('shelf.result.addBrand')}
          accessibilityLabel={t('shelf.result.addBrandLabel')}
          onPress={() => setIsAddingBrand(true)}
        />
      )}
      <Button
        label={t(editor.isDirty ? 'shelf.result.save' : 'common.actions.done')}
        className="flex-1"
        onPress={() => (editor.isDirty ? runAction(saveCounts) : navigation.goBack())}
      />
      {isAddingBrand && <AddBrandSheet editor={editor} onClose={() => setIsAddingBrand(false)} />}
    </>
  );
}
