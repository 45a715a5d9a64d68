import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Chip } from '../Chip';
import { joinClasses } from '../joinClasses';
import { toggleValue, type Option } from '../Option';
import { Field, PickerBox, type FieldProps } from './Field';
import { OptionSheet } from './OptionSheet';

interface BaseSelectProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  placeholder?: string;
  isDisabled?: boolean;
}

interface OptionFieldProps<Value extends string> extends BaseSelectProps<Value> {
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  onClear?: () => void;
  isMultiple?: boolean;
}

function OptionField<Value extends string>({
  options,
  placeholder,
  isDisabled,
  selectedValues,
  onSelect,
  onClear,
  isMultiple,
  ...fieldProps
}: OptionFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = options
    .filter(option => selectedValues.includes(option.value))
    .map(option => option.label);
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={[fieldProps.label, ...selectedLabels].join(', ')}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        className={joinClasses('rounded-field active:opacity-70', isDisabled && 'opacity-50')}
      >
        <PickerBox
          text={selectedLabels.join(', ')}
          placeholder={placeholder ?? t('common.form.choose')}
          icon="chevron-down"
          hasError={!!fieldProps.error}
        />
      </Pressable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        selectedValues={selectedValues}
        onSelect={onSelect}
        isMultiple={isMultiple}
        emptyOption={onClear && { label: placeholder ?? t('common.none'), onSelect: onClear }}
      />
    </Field>
  );
}

export interface SelectFieldProps<Value extends string> extends BaseSelectProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Adds an option for no selection, labeled with `placeholder`. */
  onClear?: () => void;
}

export function SelectField<Value extends string>({
  value,
  onChange,
  ...props
}: SelectFieldProps<Value>) {
  return <OptionField {...props} selectedValues={value ? [value] : []} onSelect={onChange} />;
}

export interface MultiSelectFieldProps<Value extends string> extends BaseSelectProps<Value> {
  value: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiSelectField<Value extends string>({
  value,
  onChange,
  ...props
}: MultiSelectFieldProps<Value>) {
  return (
    <OptionField
      {...props}
      isMultiple
      selectedValues={value}
      onSelect={item => onChange(toggleValue(value, item))}
    />
  );
}

interface SelectChipProps<Value extends string> {
  /** Title of the sheet. */
  label: string;
  /** Text of the chip and of the first option when nothing is selected, such as "All markets". */
  emptyLabel?: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
}

/** A filter chip that opens a single-choice sheet. */
export function SelectChip<Value extends string>({
  label,
  emptyLabel,
  options,
  value,
  onChange,
}: SelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? emptyLabel ?? label}
        trailingIcon="chevron-down"
        isSelected={!!selectedOption && !!emptyLabel}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        selectedValues={value ? [value] : []}
        onSelect={onChange}
        emptyOption={emptyLabel ? { label: emptyLabel, onSelect: () => onChange(null) } : undefined}
      />
    </>
  );
}
