import { clsx } from 'clsx';
import { View } from 'react-native';

import { useForm, useFormSelector, useFormState } from '@/hooks/useForm';
import { useServices } from '@/hooks/useServices';
import { useViewport } from '@/hooks/useViewport';
import { type Digit, hasSuperscriptExponent } from '@/lib/form/applyKey';
import { getFieldEntry } from '@/lib/form/field';
import { readField } from '@/lib/form/readField';
import type { Unit } from '@/lib/quantity/units';

import { Icon, type IconName } from '../Icon';
import { useTouchBlocker } from '../overlay/TapDebounce';
import { Text, type TextProps } from '../Text';
import { Touchable } from '../Touchable';
import { FOCUS_RETENTION_PROPS } from './focusRetention';

const UNIT_KEY_COUNT = 5;

const KEY_VARIANTS = {
  digit: { className: 'bg-surfaceRaised', text: { fontSize: 25 } },
  action: { className: 'bg-surface', text: { variant: 'heading', maxScale: 1.3 } },
  unit: { className: 'bg-surfaceSelected', text: { variant: 'label', color: 'accent', maxScale: 1.1 } },
  foldUnit: { className: 'bg-surfaceSelected', text: { fontSize: 25, color: 'accent' } },
  primary: { className: 'bg-primary', text: { variant: 'heading', maxScale: 1.3 } },
} satisfies Record<string, { className: string; text: TextProps }>;

interface KeyProps {
  label: string;
  /** The accessible name, if `label` is a symbol. */
  description?: string;
  icon?: IconName;
  variant: keyof typeof KEY_VARIANTS;
  onPress(): void;
}

function Key({ label, description, icon, variant, onPress }: KeyProps) {
  const { className, text } = KEY_VARIANTS[variant];
  return (
    <Touchable
      testID={`key-${label}`}
      aria-label={description ?? label}
      className={clsx('flex-1 items-center justify-center rounded-xl', className)}
      onPress={onPress}
    >
      {icon ? <Icon name={icon} size={24} /> : <Text {...text}>{label}</Text>}
    </Touchable>
  );
}

function DigitKeys({ digits }: { digits: readonly Digit[] }) {
  const form = useForm();
  return digits.map((digit) => (
    <Key key={digit} label={digit} variant="digit" onPress={() => form.pressKey(digit)} />
  ));
}

function ExponentKey() {
  const form = useForm();
  const field = useFormState((state) => state.focusedField);
  const hasExponent = useFormSelector(
    (inputs) => field !== null && hasSuperscriptExponent(getFieldEntry(inputs, field).text),
  );
  return (
    <Key
      label={hasExponent ? '±n' : '×10ⁿ'}
      description={hasExponent ? 'Change the sign of the exponent' : 'Times ten to the power of'}
      variant="action"
      onPress={() => form.pressKey('exponent')}
    />
  );
}

/** Returns the first five units, the last replaced by `selectedUnit` if that was chosen in the picker. */
function selectKeyUnits(units: readonly Unit[], selectedUnit: Unit): Unit[] {
  const keyUnits = units.slice(0, UNIT_KEY_COUNT);
  return keyUnits.includes(selectedUnit) ? keyUnits : [...keyUnits.slice(0, -1), selectedUnit];
}

/** Keeps its height for a plain number, so that the digits stay in position from field to field. */
function UnitKeys() {
  const form = useForm();
  const blockLastTouch = useTouchBlocker();
  const field = useFormState((state) => state.focusedField);
  const units = useFormSelector((inputs) =>
    field ? selectKeyUnits(field.units, readField(inputs, field).unit) : [],
  );
  if (!units[0]) {
    return (
      <Text color="textMuted" maxScale={1.3} className="flex-1 self-center text-center">
        {field?.label}
      </Text>
    );
  }
  const selectUnit = (unit: Unit) => {
    // A bounce would set the unit of the following field.
    blockLastTouch();
    form.pressUnitKey(unit);
  };
  return units.map((unit) => (
    <Key
      key={unit}
      label={unit}
      variant={unit === '×' ? 'foldUnit' : 'unit'}
      onPress={() => selectUnit(unit)}
    />
  ));
}

interface KeypadProps {
  /** False where another button is the main action. */
  isDonePrimary?: boolean;
  onDone(): void;
}

/** The keys that edit the form's focused field. */
export function Keypad({ isDonePrimary = true, onDone }: KeypadProps) {
  const form = useForm();
  const separator = useServices().locale.getDecimalSeparator();
  const rowClassName = clsx('flex-row gap-1.5', useViewport().height < 800 ? 'h-11' : 'h-12');
  return (
    <View
      role="group"
      aria-label="Keypad"
      className="w-full max-w-xl gap-1.5 self-center"
      {...FOCUS_RETENTION_PROPS}
    >
      <View className={rowClassName}>
        <UnitKeys />
      </View>
      <View className={rowClassName}>
        <DigitKeys digits={['7', '8', '9']} />
        <Key
          label="Backspace"
          icon="backspace-outline"
          variant="action"
          onPress={() => form.pressKey('backspace')}
        />
      </View>
      <View className={rowClassName}>
        <DigitKeys digits={['4', '5', '6']} />
        <ExponentKey />
      </View>
      <View className={rowClassName}>
        <DigitKeys digits={['1', '2', '3']} />
        <Key label="Next" variant="action" onPress={form.focusNextField} />
      </View>
      <View className={rowClassName}>
        <Key
          label={separator}
          description={separator === '.' ? 'Decimal point' : 'Decimal comma'}
          variant="digit"
          onPress={() => form.pressKey(separator)}
        />
        <DigitKeys digits={['0']} />
        <Key label="Clear" variant="action" onPress={() => form.pressKey('clear')} />
        <Key label="Done" variant={isDonePrimary ? 'primary' : 'action'} onPress={onDone} />
      </View>
    </View>
  );
}
