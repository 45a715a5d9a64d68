import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';

import { useToast } from '../../components';
import { useErrorMessage, useSyncRefresh } from '../../hooks';
import { toApiError } from '../../services/apiError';
import type { PendingRequest } from './useAdminAction';

interface AdminFormOptions<Input, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  save(values: Output): PendingRequest;
  successMessage: string;
  onSaved(): void;
}

/** An online-only form. A refusal appears beside the field that the server names, or above all. */
export function useAdminForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  save,
  successMessage,
  onSaved,
}: AdminFormOptions<Input, Output>) {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const pullChanges = useSyncRefresh();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  const submit = form.handleSubmit(async values => {
    try {
      await save(values).unwrap();
    } catch (error) {
      const fieldName = Object.keys(toApiError(error).fields ?? {}).find(name => name in values);
      form.setError((fieldName as Path<Input> | undefined) ?? 'root', {
        message: getErrorMessage(error),
      });
      return;
    }
    await pullChanges();
    showToast({ message: successMessage });
    onSaved();
  });

  const { isDirty, isSubmitting, errors } = form.formState;
  return { ...form, status: { submit, isDirty, isSubmitting, errorMessage: errors.root?.message } };
}

export type FormStatus = ReturnType<typeof useAdminForm>['status'];
