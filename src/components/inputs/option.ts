import type { IconComponent } from '../icons/Icon';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
}

export interface SingleChoiceProps<Value extends string> {
  /** Accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}
