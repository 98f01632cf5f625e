import { FINAL_VOLUME_FIELD, getDilutionFields } from '@/lib/calculators/dilution/dilutionForm';
import { summarizeDilution } from '@/lib/calculators/dilution/summarizeDilution';
import { readField } from '@/lib/form/readField';
import { MINIMUM_VOLUME_FIELD } from '@/lib/form/sharedFields';
import { createFormStore } from '@/stores/form/formStore';

import { flushPromises } from '../../fakes/createFakeServices';
import { launchApp } from '../launchApp';

const COMMA_LOCALE = { locale: { getDecimalSeparator: () => ',' } };

const createForm = ({ stores, services }) =>
  createFormStore(stores.calculators.getInputSource('dilution'), getDilutionFields, services);

function readValue(form, field) {
  const reading = readField(form.source.getInputs(), field);
  return reading.quantity?.value.toString() ?? reading.status;
}

test.each([
  [',', COMMA_LOCALE, {}],
  ['.', {}, COMMA_LOCALE],
])(
  '1%s250 from the keypad keeps its value when the locale changes',
  async (separator, firstLocale, secondLocale) => {
    const app = await launchApp(firstLocale);
    const form = createForm(app);
    form.focusField(FINAL_VOLUME_FIELD);
    [...`1${separator}250`].forEach(form.pressKey);
    form.pressUnitKey('µL');
    await flushPromises();
    expect(readValue(createForm(await app.relaunchApp(secondLocale)), FINAL_VOLUME_FIELD)).toBe('1.25');
  },
);

test('pasted ambiguous text stays ambiguous after a unit key', async () => {
  const form = createForm(await launchApp(COMMA_LOCALE));
  form.focusField(FINAL_VOLUME_FIELD);
  form.changeText(FINAL_VOLUME_FIELD, '1,000');
  form.pressKey(',');
  form.pressUnitKey('µL');
  expect(readValue(form, FINAL_VOLUME_FIELD)).toBe('ambiguous');
});

test('ignores the selection events that a key causes, but not later ones', async () => {
  const app = await launchApp();
  const form = createForm(app);
  form.focusField(FINAL_VOLUME_FIELD);
  for (const digit of '123') {
    form.pressKey(digit);
    form.changeSelection(FINAL_VOLUME_FIELD, { start: 0, end: 0 });
  }
  app.services.clock.advanceTime(1000);
  form.changeSelection(FINAL_VOLUME_FIELD, { start: 1, end: 1 });
  form.pressKey('9');
  expect(form.source.getInputs().v2).toBe('1923');
});

test('the minimum volume follows Settings until it is edited, and again after Reset', async () => {
  const app = await launchApp();
  const form = createForm(app);
  form.focusField(MINIMUM_VOLUME_FIELD);
  form.pressUnitKey('µL');
  app.stores.settings.updateSettings({ minPipetteUl: 2 });
  expect(readValue(form, MINIMUM_VOLUME_FIELD)).toBe('2');
  form.changeText(MINIMUM_VOLUME_FIELD, '1');
  app.stores.settings.updateSettings({ minPipetteUl: 3 });
  expect(readValue(form, MINIMUM_VOLUME_FIELD)).toBe('1');
  form.resetForm();
  expect(readValue(form, MINIMUM_VOLUME_FIELD)).toBe('3');
});

test('the debounced source is always current, and notifies once when typing pauses', async () => {
  const app = await launchApp();
  const form = createForm(app);
  const listener = jest.fn();
  const unsubscribe = form.debouncedSource.subscribe(listener);
  for (const text of ['1', '12']) {
    form.changeText(FINAL_VOLUME_FIELD, text);
    app.services.clock.advanceTime(299);
  }
  expect([form.debouncedSource.getInputs().v2, listener.mock.calls.length]).toEqual(['12', 0]);
  app.services.clock.advanceTime(1);
  expect(listener).toHaveBeenCalledTimes(1);
  form.changeText(FINAL_VOLUME_FIELD, '123');
  unsubscribe();
  app.services.clock.advanceTime(300);
  expect(listener).toHaveBeenCalledTimes(1);
});

/** Presses the digit and unit keys of `labels` in `mode`, and returns the form. */
async function enterDilution(mode, labels) {
  const form = createForm(await launchApp());
  form.changeLayout({ mode });
  for (const label of labels) (/^\d$/.test(label) ? form.pressKey : form.pressUnitKey)(label);
  return form;
}

const getSummary = (form) => summarizeDilution(form.source.getInputs())?.replaceAll('\u00A0', ' ');

test.each([[[...'2000', '1:n']], [['1', '1:n', ...'2000', '1:n']], [['1:n', ...'2000', '1:n']]])(
  'the keys %j enter 1:2000',
  async (labels) => {
    expect(getSummary(await enterDilution('fold', [...labels, ...'10', 'mL']))).toBe('1:2000 · 5 µL');
  },
);

test('the target starts in the unit of a stock that converts to no mass unit', async () => {
  const form = await enterDilution('mass', [...'96', '% v/v', ...'70']);
  form.changeText(FINAL_VOLUME_FIELD, '500 mL');
  expect(getSummary(form)).toBe('96% v/v → 70% v/v · 365 mL');
});

test('the target lists the units of an enzyme stock first', async () => {
  const form = await enterDilution('mass', ['5', 'U/µL']);
  expect(form.getState().focusedField.units.slice(0, 3)).toEqual(['U/µL', 'U/mL', 'mg/mL']);
});

test('undo after two consecutive resets restores the inputs before the first', async () => {
  const form = await enterDilution('molar', [...'10', 'mM', '1', 'mM', '1', 'mL']);
  form.resetForm();
  form.resetForm()();
  expect(getSummary(form)).toBe('10 mM → 1 mM · 100 µL');
  form.changeText(FINAL_VOLUME_FIELD, '2');
  form.resetForm()();
  expect(getSummary(form)).toBe('10 mM → 1 mM · 200 µL');
});
