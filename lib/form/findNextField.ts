import type { FieldDefinition, FormInputs } from './field';
import { readField } from './readField';

function needsInput(inputs: FormInputs, field: FieldDefinition): boolean {
  return !field.isOptional && readField(inputs, field).status === 'empty';
}

export function findEmptyField(
  inputs: FormInputs,
  fields: readonly FieldDefinition[],
): FieldDefinition | undefined {
  return fields.find((field) => needsInput(inputs, field));
}

/** Returns the field that follows `currentName`, or else an earlier one that still needs input. */
export function findNextField(
  inputs: FormInputs,
  fields: readonly FieldDefinition[],
  currentName: string,
  { skipsSecondary }: { skipsSecondary: boolean },
): FieldDefinition | undefined {
  const index = fields.findIndex(({ name }) => name === currentName);
  const followingField = fields
    .slice(index + 1)
    .find((field) => !skipsSecondary || !field.isSecondary || needsInput(inputs, field));
  return followingField ?? findEmptyField(inputs, fields.slice(0, index));
}
