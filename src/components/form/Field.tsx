import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { joinClasses } from '../joinClasses';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

export function FieldError({ message }: { message: string }) {
  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon name="alert-circle-outline" size={15} color="danger" />
      <Text variant="secondaryStrong" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** Lays out a control with its label and its hint or error. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={joinClasses('gap-2', className)}>
      <Text variant="label">{label}</Text>
      {children}
      {!!error && <FieldError message={error} />}
      {!error && !!hint && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}

export function getInputBoxClasses(isFocused: boolean, hasError: boolean): string {
  const idleBorder = isFocused ? 'border-primary' : 'border-field-border';
  // The padding compensates for the wider focus border, so the content does not shift.
  return joinClasses(
    'min-h-[50px] flex-row items-center rounded-field bg-card',
    isFocused ? 'border-2' : 'border p-px',
    hasError ? 'border-danger' : idleBorder,
  );
}

interface PickerBoxProps {
  /** The current value; empty shows `placeholder`. */
  text: string;
  placeholder: string;
  icon: IconName;
  hasError: boolean;
}

/** The face of a control that looks like a text input and opens a picker. */
export function PickerBox({ text, placeholder, icon, hasError }: PickerBoxProps) {
  return (
    <View className={getInputBoxClasses(false, hasError)}>
      <View className="flex-1 flex-row items-center gap-2 px-3.5 py-2">
        <Text color={text ? 'foreground' : 'muted'} numberOfLines={2} className="flex-1">
          {text || placeholder}
        </Text>
        <Icon name={icon} size={20} />
      </View>
    </View>
  );
}
