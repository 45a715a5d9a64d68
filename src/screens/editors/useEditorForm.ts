import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useDiscardGuard } from '../../components';
import { useAppNavigation } from '../../navigation';
import { usePlatform } from '../../platform';
import type { PendingRequest } from '../admin/useAdminAction';
import { useAdminForm } from '../admin/useAdminForm';

interface EditorFormOptions<Input, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** `newId` is the same in every attempt, so a retry after a lost response creates one record. */
  save(values: Output, newId: string): PendingRequest;
  successMessage: string;
}

/** The form of an `EditorScreen`. It closes the screen on success, and guards unsaved input. */
export function useEditorForm<Input extends FieldValues, Output extends FieldValues>({
  save,
  ...options
}: EditorFormOptions<Input, Output>) {
  const navigation = useAppNavigation();
  const { random } = usePlatform();
  const [newId] = useState(() => random.createUuid());
  const form = useAdminForm({
    ...options,
    save: values => save(values, newId),
    onSaved: () => closeScreens(1),
  });
  const disableDiscardGuard = useDiscardGuard(form.status.isDirty);

  /** Closes the editor and, if `screenCount` is above 1, the screens that led to it. */
  function closeScreens(screenCount: number): void {
    disableDiscardGuard();
    navigation.pop(screenCount);
  }

  return { ...form, closeScreens };
}
