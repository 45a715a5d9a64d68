import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, useConfirmDiscard } from '../../../components';
import type { FormStatus } from '../useAdminForm';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  submitLabel?: string;
  status: FormStatus;
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({ submitLabel, status, onClose, children, ...props }: FormSheetProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const requestClose = async () => {
    if (!status.isDirty || (await confirmDiscard())) {
      onClose();
    }
  };
  return (
    <Sheet
      {...props}
      isOpen
      onClose={requestClose}
      subheader={status.errorMessage && <Notice tone="danger" message={status.errorMessage} />}
      footer={
        <Button
          label={submitLabel ?? t('common.actions.save')}
          onPress={status.submit}
          isLoading={status.isSubmitting}
          className="flex-1"
        />
      }
    >
      {children}
    </Sheet>
  );
}
