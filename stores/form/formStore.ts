import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyKey, type EditKey, type TextSelection } from '@/lib/form/applyKey';
import {
  createFieldPatch,
  type FieldDefinition,
  type FieldEntry,
  type FieldSelector,
  type FormInputs,
  getFieldEntry,
  getStorageKey,
  type InputPatch,
} from '@/lib/form/field';
import { findEmptyField, findNextField } from '@/lib/form/findNextField';
import { readField } from '@/lib/form/readField';
import { MAX_INPUT_LENGTH } from '@/lib/quantity/parseQuantity';
import type { Unit } from '@/lib/quantity/units';
import type { Services } from '@/services';

import { debounceInputSource } from './debounceInputSource';
import type { InputSource } from './inputSource';

/** Selection events this soon after the store set the selection are caused by that change, not by the user. */
const SELECTION_LOCK_MS = 300;
/** A longer paste is cut to this length, at which it is still refused as too long. */
const MAX_STORED_LENGTH = MAX_INPUT_LENGTH * 5;
const TYPING_PAUSE_MS = 300;

export type FocusSelector = (inputs: FormInputs) => FieldDefinition | undefined;

export interface FormState {
  /** The field that the keypad edits. The keypad is open while this is set. */
  focusedField: FieldDefinition | null;
  /** The selection to impose on the focused input, or undefined while the input controls its own. */
  selection: TextSelection | undefined;
  /** By storage key: false while a field is being edited, true once it has lost focus. */
  blurredFields: Readonly<Record<string, boolean>>;
}

export interface FormStore extends StoreApi<FormState> {
  source: InputSource;
  /** Notifies once typing pauses, for results that are off screen. */
  debouncedSource: InputSource;
  /** Opens the keypad on `field` and selects its text, or closes the keypad if `field` is undefined. */
  focusField(field: FieldDefinition | undefined): void;
  /** Focuses the first empty required field, or closes the keypad if there is none. */
  focusEmptyField(): void;
  focusNextField(): void;
  closeKeypad(): void;
  blurField(field: FieldDefinition): void;
  pressKey(key: EditKey): void;
  /** Sets the unit of the focused field and moves to the next field, unless a ratio still lacks its n. */
  pressUnitKey(unit: Unit): void;
  setUnit(field: FieldDefinition, unit: Unit): void;
  setEntry(field: FieldDefinition, changes: Partial<FieldEntry>): void;
  /** Takes text from a paste or a hardware keyboard. */
  changeText(field: FieldDefinition, text: string): void;
  changeSelection(field: FieldDefinition, selection: TextSelection): void;
  /** Declares that the following selection events come from the user. */
  unlockSelection(): void;
  /**
   * Applies a change that may replace the visible fields, such as a new mode. Then focuses the field that
   * `selectField` returns for the new inputs, by default the first empty required field.
   */
  changeLayout(patch: InputPatch, selectField?: FocusSelector): void;
  /** Returns a function that restores the inputs. After repeated resets, it restores those before the first. */
  resetForm(): () => void;
}

/** Owns the focus, text and selection of one form, so that the keypad and the text inputs cannot disagree. */
export function createFormStore(
  source: InputSource,
  getFields: FieldSelector,
  { clock, locale }: Pick<Services, 'clock' | 'locale'>,
): FormStore {
  const store = createStore<FormState>(() => ({
    focusedField: null,
    selection: undefined,
    blurredFields: {},
  }));
  /** The selection in the focused input, or null for a caret at the end. */
  let currentSelection: TextSelection | null = null;
  let selectionLockedAt = -Infinity;
  let lastReset: { restoreInputs(): void; defaultInputs: FormInputs } | undefined;

  const getEntry = (field: FieldDefinition) => getFieldEntry(source.getInputs(), field);

  function isFocused(field: FieldDefinition): boolean {
    const { focusedField } = store.getState();
    return focusedField !== null && getStorageKey(focusedField) === getStorageKey(field);
  }

  function setBlurred(field: FieldDefinition, isBlurred: boolean): void {
    const { blurredFields } = store.getState();
    const key = getStorageKey(field);
    if (blurredFields[key] !== isBlurred)
      store.setState({ blurredFields: { ...blurredFields, [key]: isBlurred } });
  }

  function imposeSelection(selection: TextSelection): void {
    currentSelection = selection;
    selectionLockedAt = clock.getTime();
    store.setState({ selection });
  }

  function releaseSelection(selection: TextSelection | null): void {
    currentSelection = selection;
    selectionLockedAt = -Infinity;
    if (store.getState().selection) store.setState({ selection: undefined });
  }

  function setEntry(field: FieldDefinition, changes: Partial<FieldEntry>): void {
    const previousEntry = getEntry(field);
    const entry = { ...previousEntry, ...changes };
    if (isFocused(field) && entry.text !== previousEntry.text) releaseSelection(null);
    // Storing an unchanged entry would detach it from its default in Settings.
    if (!shallow(entry, previousEntry)) source.updateInputs(createFieldPatch(field, entry));
  }

  /** Moves a unit that was typed after the number into the picker, or replaces it by `unit`. */
  function setUnit(field: FieldDefinition, unit?: Unit): void {
    const reading = readField(source.getInputs(), field);
    setEntry(field, { text: reading.numberText, unit: unit ?? reading.unit });
    // The default unit of the focused field may follow the unit of `field`.
    const focusedField = !isFocused(field) && getFields(source.getInputs()).find(isFocused);
    if (focusedField) store.setState({ focusedField });
  }

  function blurField(field: FieldDefinition): void {
    if (!isFocused(field)) return;
    setUnit(field);
    setBlurred(field, true);
  }

  function focusField(field: FieldDefinition | undefined): void {
    const { focusedField, blurredFields } = store.getState();
    const isUnchanged = field ? isFocused(field) && !blurredFields[getStorageKey(field)] : !focusedField;
    if (isUnchanged) return;
    if (focusedField) blurField(focusedField);
    store.setState({ focusedField: field ?? null });
    if (!field) return;
    setBlurred(field, false);
    imposeSelection({ start: 0, end: getEntry(field).text.length });
  }

  const selectEmptyField: FocusSelector = (inputs) => findEmptyField(inputs, getFields(inputs));

  function advanceFocus(options: { skipsSecondary: boolean }): void {
    const { focusedField } = store.getState();
    const inputs = source.getInputs();
    if (focusedField) focusField(findNextField(inputs, getFields(inputs), focusedField.name, options));
  }

  function restartEditing(selectField = selectEmptyField): void {
    store.setState(store.getInitialState());
    focusField(selectField(source.getInputs()));
  }

  return {
    ...store,
    source,
    debouncedSource: debounceInputSource(source, clock, TYPING_PAUSE_MS),
    focusField,
    blurField,
    setUnit,
    setEntry,
    focusEmptyField: () => focusField(selectEmptyField(source.getInputs())),
    focusNextField: () => advanceFocus({ skipsSecondary: false }),
    closeKeypad: () => focusField(undefined),
    pressKey(key) {
      const field = store.getState().focusedField;
      if (!field) return;
      const { text, knownSeparator } = getEntry(field);
      const previous = { text, selection: currentSelection ?? { start: text.length, end: text.length } };
      const next = applyKey(previous, key);
      if (next === previous) return;
      setEntry(field, { text: next.text, knownSeparator: key === '.' || key === ',' ? key : knownSeparator });
      setBlurred(field, false);
      imposeSelection(next.selection);
    },
    pressUnitKey(unit) {
      const field = store.getState().focusedField;
      if (!field) return;
      // In the key sequence 1, 1:n, 2000, the unit key stands for the colon.
      if (unit === '1:n' && ['', '1'].includes(getEntry(field).text))
        return setEntry(field, { text: '', unit });
      setUnit(field, unit);
      advanceFocus({ skipsSecondary: true });
    },
    changeText(field, text) {
      // Outside the keypad a comma may always be a group separator, and so may a point on a decimal-comma phone.
      const knownSeparator = locale.getDecimalSeparator() === '.' ? '.' : null;
      const storedText = text.length > MAX_STORED_LENGTH ? `${text.slice(0, MAX_STORED_LENGTH)}…` : text;
      setEntry(field, { text: storedText, knownSeparator });
      setBlurred(field, false);
    },
    changeSelection(field, selection) {
      if (!isFocused(field) || shallow(selection, currentSelection)) return;
      const isLocked = Math.abs(clock.getTime() - selectionLockedAt) < SELECTION_LOCK_MS;
      if (isLocked && currentSelection) store.setState({ selection: { ...currentSelection } });
      else releaseSelection(selection);
    },
    unlockSelection() {
      selectionLockedAt = -Infinity;
    },
    changeLayout(patch, selectField) {
      const { focusedField } = store.getState();
      if (focusedField) setUnit(focusedField);
      source.updateInputs(patch);
      restartEditing(selectField);
    },
    resetForm() {
      if (lastReset?.defaultInputs !== source.getInputs())
        lastReset = { restoreInputs: source.resetInputs(), defaultInputs: source.getInputs() };
      const { restoreInputs } = lastReset;
      restartEditing();
      return () => {
        restoreInputs();
        restartEditing();
      };
    },
  };
}
