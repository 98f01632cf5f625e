import type { DecimalSeparator } from '@/lib/quantity/parseDecimal';
import type { Unit } from '@/lib/quantity/units';

/** The stored state of a form: the text and unit of each field, and each selected option. */
export type FormInputs = Readonly<Record<string, string>>;

/** Changes to form inputs. An undefined value removes its key. */
export type InputPatch = Readonly<Record<string, string | undefined>>;

/** Bounds in the base unit of the field's kind. */
export interface FieldRange {
  min: number;
  max?: number;
  isMinExclusive?: boolean;
  isInteger?: boolean;
  /** Names the allowed range to the user. */
  message: string;
}

export interface FieldDefinition {
  /** Unique among the visible fields of a form. The input's test ID is `input-<name>`. */
  name: string;
  /** Key in `FormInputs`, if it differs from `name`. */
  storageKey?: string;
  label: string;
  /** Shown after the label, such as `C₁`. */
  symbol?: string;
  /** Shown on the result card while the field is empty. */
  prompt: string;
  /** The keypad shows the first five. A plain number has `['']`. */
  units: readonly [Unit, ...Unit[]];
  /** Defaults to the first of `units`. */
  defaultUnit?: Unit;
  /** A decimal with a point, used until the field is edited. */
  defaultText?: string;
  /** Defaults to any value above zero. */
  range?: FieldRange;
  /** The result does not wait for this field while it is empty. */
  isOptional?: boolean;
  /** Replaces "Optional" in an empty optional field. */
  placeholder?: string;
  /** A unit key skips this field while it needs no input. */
  isSecondary?: boolean;
}

/** Returns the visible fields of a form in keypad order. */
export type FieldSelector = (inputs: FormInputs) => readonly FieldDefinition[];

/** What the user entered in one field. It includes `knownSeparator`, so its meaning is independent of the locale. */
export interface FieldEntry {
  text: string;
  unit: Unit;
  knownSeparator: DecimalSeparator | null;
}

export function getStorageKey(field: FieldDefinition): string {
  return field.storageKey ?? field.name;
}

export function getFieldEntry(inputs: FormInputs, field: FieldDefinition): FieldEntry {
  const key = getStorageKey(field);
  const separator = inputs[`${key}.separator`] ?? '.';
  return {
    text: inputs[key] ?? field.defaultText ?? '',
    unit: field.units.find((unit) => unit === inputs[`${key}.unit`]) ?? field.defaultUnit ?? field.units[0],
    knownSeparator: separator === '.' || separator === ',' ? separator : null,
  };
}

/** Returns the patch that stores `entry`, or that removes the field's keys if `entry` is null. */
export function createFieldPatch(field: FieldDefinition, entry: FieldEntry | null): InputPatch {
  const key = getStorageKey(field);
  return {
    [key]: entry?.text,
    [`${key}.unit`]: entry?.unit,
    [`${key}.separator`]: entry ? (entry.knownSeparator ?? '') : undefined,
  };
}
