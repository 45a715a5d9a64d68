import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { FormTextField } from '../../../components';

interface NameFieldProps<Values extends { name: string }, Output> extends Pick<
  TextInputProps,
  'returnKeyType' | 'onSubmitEditing'
> {
  control: Control<Values, unknown, Output>;
}

export function NameField<Values extends { name: string }, Output>(
  props: NameFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  // `FieldPath` does not resolve for a generic form, although `Values` has this key.
  const name = 'name' as FieldPath<Values>;
  return <FormTextField {...props} name={name} label={t('admin.name')} autoCapitalize="words" />;
}
