import type { ParseKeys } from 'i18next';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Option } from '../Option';
import { SegmentedControl } from '../SegmentedControl';
import { DateField, type DateFieldProps } from './DateField';
import { Field, type FieldProps } from './Field';
import {
  MultiSelectField,
  SelectField,
  type MultiSelectFieldProps,
  type SelectFieldProps,
} from './SelectField';
import { SwitchField, type SwitchFieldProps } from './SwitchField';
import { TextField, type TextFieldProps } from './TextField';

type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** Binds a field to its form. An error message is a translation key or already translated text. */
function useBoundField<Value, Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  const error = message && i18n.exists(message) ? t(message as ParseKeys) : message;
  // A generic path does not resolve to a value type, so each field states the type that it reads.
  return { field, bindings: { value: field.value as Value, onChange: field.onChange, error } };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>) {
  const { field, bindings } = useBoundField<string | null, Values, Output>(control, name);
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={bindings.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={bindings.error}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...props
}: Bound<SelectFieldProps<string>, Values, Output> & { isClearable?: boolean }) {
  const { bindings } = useBoundField<string | null, Values, Output>(control, name);
  return (
    <SelectField
      {...props}
      {...bindings}
      onClear={isClearable ? () => bindings.onChange(null) : undefined}
    />
  );
}

export function FormMultiSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<MultiSelectFieldProps<string>, Values, Output>) {
  return (
    <MultiSelectField
      {...props}
      {...useBoundField<string[], Values, Output>(control, name).bindings}
    />
  );
}

export function FormSegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: Bound<FieldProps & { options: readonly Option[] }, Values, Output>) {
  const { value, onChange, error } = useBoundField<string | null, Values, Output>(
    control,
    name,
  ).bindings;
  return (
    <Field {...props} error={error}>
      <SegmentedControl<string>
        accessibilityLabel={props.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

export function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SwitchFieldProps, Values, Output>) {
  return (
    <SwitchField {...props} {...useBoundField<boolean, Values, Output>(control, name).bindings} />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Values, Output>) {
  return (
    <DateField
      {...props}
      {...useBoundField<string | null, Values, Output>(control, name).bindings}
    />
  );
}
