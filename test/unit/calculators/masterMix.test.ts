import fc from 'fast-check';
import Fraction from 'fraction.js';

import { getComponentFields } from '@/lib/calculators/masterMix/componentForm';
import {
  createRowsPatch,
  planComponentRemoval,
  readComponentRows,
} from '@/lib/calculators/masterMix/componentRows';
import { evaluateMasterMix } from '@/lib/calculators/masterMix/evaluateMasterMix';
import { getMasterMixFields } from '@/lib/calculators/masterMix/masterMixForm';
import {
  createStartingMixPatch,
  hasOwnComponents,
  STARTING_MIXES,
} from '@/lib/calculators/masterMix/startingMixes';
import { createFormStore } from '@/stores/form/formStore';
import { applyInputPatch, createDraftInputSource } from '@/stores/form/inputSource';

import { createFakeServices } from '../../fakes/createFakeServices';
import { expectPublishedValues, getReferenceCases } from './referenceCases';

const REACTIONS = {
  reactionCount: '10',
  extraPct: '10',
  reactionVolume: '20',
  templateVolume: '2',
  minimumVolume: '0.5',
};

function createInputs({ components, ...otherInputs }) {
  const rows = components.map(({ name = '', ...texts }) => ({
    componentName: name,
    component: 'volumePerReaction' in texts ? 'volume' : 'concentration',
    ...texts,
  }));
  return applyInputPatch({ ...REACTIONS, ...otherInputs }, createRowsPatch({}, rows));
}

const evaluateInputs = (inputs) => evaluateMasterMix(createInputs(inputs));

test.each(getReferenceCases('masterMix'))('matches the published answer of $id', ({ inputs, expected }) => {
  const { components, water } = evaluateInputs(inputs);
  const getVolumesByName = (key) =>
    Object.fromEntries(components.map(({ name, volumes }) => [name, volumes[key]]));
  const values = {
    volumePerReaction: getVolumesByName('perReactionUl'),
    totalVolumes: getVolumesByName('totalUl'),
    waterVolume: water.totalUl,
    waterVolumePerReaction: water.perReactionUl,
  };
  expectPublishedValues(values, expected);
});

test('water, components and template add up to every reaction with its extra', () => {
  const generateText = (min, max) => fc.integer({ min, max }).map(String);
  const component = fc.oneof(
    fc.record({ volumePerReaction: generateText(1, 50).map((text) => `${text}e-2`) }),
    fc.record({ stockConcentration: generateText(400, 9999), finalConcentration: generateText(1, 9) }),
  );
  const mixes = fc.record({
    reactionCount: generateText(1, 384),
    extraPct: generateText(0, 50),
    reactionVolume: generateText(20, 100),
    templateVolume: generateText(0, 5),
    components: fc.array(component, { minLength: 1, maxLength: 30 }),
  });
  fc.assert(
    fc.property(mixes, (inputs) => {
      const { components, water, mix } = evaluateInputs(inputs);
      const pipettedUl = components.reduce((sum, { volumes }) => sum.add(volumes.totalUl), water.totalUl);
      const wellCount = new Fraction(inputs.reactionCount * (100 + Number(inputs.extraPct)), 100);
      expect(water.totalUl.gte(0) && pipettedUl.equals(mix.totalUl)).toBe(true);
      expect(pipettedUl.div(wellCount).add(inputs.templateVolume).toString()).toBe(inputs.reactionVolume);
    }),
  );
});

test('components that fill the reaction exactly leave no water, and any more is an error', () => {
  const components = [{ volumePerReaction: '0.1' }, { volumePerReaction: '0.2' }];
  expect(evaluateInputs({ reactionVolume: '0.3', templateVolume: '0', components }).water).toMatchObject({
    totalUl: new Fraction(0),
    isBelowMinimum: false,
  });
  expect(evaluateInputs({ reactionVolume: '0.3', templateVolume: '1 nL', components }).status).toBe(
    'reactionVolumeExceeded',
  );
});

test.each([
  [{ name: 'DMSO' }, 'solved'],
  [{ stockConcentration: '0.3 mM', finalConcentration: '30 µM' }, 'solved'],
  [{ stockConcentration: '100%', finalConcentration: '3' }, 'solved'],
  [{ stockConcentration: '10 mM' }, 'incomplete'],
  [{ finalConcentration: '1' }, 'incomplete'],
  [{ volumePerReaction: 'abc' }, 'incomplete'],
  [{ stockConcentration: '10 µM', finalConcentration: '1 mM' }, 'impossibleComponent'],
  [{ stockConcentration: '10 mM', finalConcentration: '1 mg/mL' }, 'impossibleComponent'],
])('a second row of %j makes the mix %s and keeps the first total', (row, expectedStatus) => {
  const { status, components } = evaluateInputs({ components: [{ volumePerReaction: '2' }, row] });
  expect([status, components[0].volumes.totalUl.toString()]).toEqual([expectedStatus, '22']);
});

test('a focused final concentration follows a stock unit that is picked before it is typed', () => {
  const source = createDraftInputSource(createInputs({ components: [{ stockConcentration: '10' }] }));
  const form = createFormStore(source, getMasterMixFields, createFakeServices());
  const [stockField, finalField] = getComponentFields(source.getInputs(), 0);
  form.focusField(finalField);
  form.setUnit(stockField, 'mM');
  form.pressKey('1');
  expect(source.getInputs()['finalConcentration-0.unit']).toBe('mM');
});

test.each([1, 3])('undoing a removal from %d rows restores each text and unit', (rowCount) => {
  const components = ['mM', 'µM', 'nM']
    .slice(0, rowCount)
    .map((unit) => ({ name: unit, stockConcentration: '5', 'stockConcentration.unit': unit }));
  const inputs = createInputs({ components });
  const { patch, createUndoPatch } = planComponentRemoval(inputs, 0);
  const reducedInputs = applyInputPatch(inputs, patch);
  expect(readComponentRows(reducedInputs)).toEqual(
    rowCount === 1 ? [{}] : readComponentRows(inputs).slice(1),
  );
  expect(applyInputPatch(reducedInputs, createUndoPatch(reducedInputs))).toEqual(inputs);
});

test.each(STARTING_MIXES)('$label solves, and counts as the user’s own only after an edit', (mix) => {
  const previousInputs = createInputs({ components: Array(8).fill({ volumePerReaction: '50' }) });
  const inputs = applyInputPatch(previousInputs, createStartingMixPatch(previousInputs, mix));
  expect(evaluateMasterMix(inputs).status).toBe('solved');
  expect([{}, inputs, { ...inputs, 'componentName-0': 'Q5' }].map(hasOwnComponents)).toEqual([
    false,
    false,
    true,
  ]);
});
