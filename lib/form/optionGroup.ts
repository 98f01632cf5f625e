import type { FormInputs } from './field';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** A single choice within a form. Each option's test ID is `option-<name>-<value>`. */
export interface OptionGroup<Value extends string> {
  name: string;
  label: string;
  options: readonly Option<Value>[];
  defaultValue: Value;
}

export function getSelectedOption<Value extends string>(
  inputs: FormInputs,
  group: OptionGroup<Value>,
): Value {
  return group.options.find(({ value }) => value === inputs[group.name])?.value ?? group.defaultValue;
}
