import type { IconName } from './Icon';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

/** Returns `values` with `value` removed if present, else appended. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(item => item !== value) : [...values, value];
}
