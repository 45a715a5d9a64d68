import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';

import { useToast } from '../../components';
import { useErrorMessage, useSyncRefresh } from '../../hooks';
import { toApiError } from '../../services/apiError';
import type { PendingRequest } from './useAdminAction';

/** The options that make `setValue` behave like input from the user. */
export const USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface AdminFormOptions<Input, Output, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  save(values: Output): PendingRequest<Result>;
  successMessage: string;
  onSaved(result: Result): void;
}

/** An online-only form. A refusal appears beside the field that the server names, or above all. */
export function useAdminForm<Input extends FieldValues, Output extends FieldValues, Result>({
  schema,
  defaultValues,
  save,
  successMessage,
  onSaved,
}: AdminFormOptions<Input, Output, Result>) {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const pullChanges = useSyncRefresh();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  const submit = form.handleSubmit(async values => {
    let result: Result;
    try {
      result = await save(values).unwrap();
    } catch (error) {
      const fieldName = Object.keys(toApiError(error).fields ?? {}).find(name => name in values);
      form.setError((fieldName as Path<Input> | undefined) ?? 'root', {
        message: getErrorMessage(error),
      });
      return;
    }
    await pullChanges();
    showToast({ message: successMessage });
    onSaved(result);
  });

  const { isDirty, isSubmitting, errors } = form.formState;
  return { ...form, status: { submit, isDirty, isSubmitting, errorMessage: errors.root?.message } };
}

export type FormStatus = ReturnType<typeof useAdminForm>['status'];
