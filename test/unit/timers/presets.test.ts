import fc from 'fast-check';

import { MAX_DURATION_SEC } from '@/lib/time/duration';
import { sortPresets } from '@/lib/timer/preset';
import { createPresetInputs, readPresetInputs } from '@/lib/timer/presetForm';

import { flushPromises } from '../../fakes/createFakeServices';
import { launchApp } from '../launchApp';

const listNames = ({ presets }) => sortPresets(presets.getState().records).map(({ name }) => name);

test.each([
  [{ minutes: '90' }, 5400],
  [{ hours: '1.5', minutes: '' }, 5400],
  [{ hours: ' 1,5 ', seconds: '05' }, 5405],
  [{ minutes: '1.33' }, 80],
  [{ seconds: '1' }, 1],
  [{ hours: '720' }, MAX_DURATION_SEC],
])('%j is %d s', (inputs, durationSec) => {
  expect(readPresetInputs({ name: ' ', ...inputs })).toEqual({
    ok: true,
    draft: { name: 'Timer', durationSec },
  });
});

test.each([
  [{ minutes: '0' }, 'Enter a duration'],
  [{ seconds: '0.5' }, 'Enter 1 second to 30 days'],
  [{ hours: '720', seconds: '1' }, 'Enter 1 second to 30 days'],
  [{ minutes: '-5' }, 'Minutes: This cannot be negative'],
  [{ seconds: '1,500' }, 'Enter the seconds as 1500 or 1.5'],
])('%j is refused with "%s"', (inputs, message) => {
  expect(readPresetInputs(inputs)).toMatchObject({ ok: false, message });
});

test('a preset that is opened and saved is unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_DURATION_SEC }), (durationSec) => {
      const draft = { name: 'Heat shock', durationSec };
      expect(readPresetInputs(createPresetInputs(draft))).toEqual({ ok: true, draft });
    }),
  );
});

test('added, changed and moved presets survive a relaunch', async () => {
  const { stores, relaunchApp } = await launchApp();
  expect(listNames(stores)).toEqual(['Spin', 'Wash', 'Block']);
  stores.presets.addPreset({ name: 'Thaw', durationSec: 900 });
  expect(stores.presets.getState().records.at(-1).colorIndex).toBe(3);
  stores.presets.updatePreset('default-wash', { name: 'Rinse', durationSec: 30 });
  stores.presets.movePreset('default-block', 1);
  stores.presets.movePreset('default-block', 1);
  stores.presets.movePreset('default-spin', -1);
  await flushPromises();
  expect(listNames((await relaunchApp()).stores)).toEqual(['Spin', 'Rinse', 'Thaw', 'Block']);
});

test('deleted default presets do not return at the next launch', async () => {
  const { stores, relaunchApp } = await launchApp();
  for (const { id } of stores.presets.getState().records) stores.presets.deletePreset(id);
  await flushPromises();
  expect(listNames((await relaunchApp()).stores)).toEqual([]);
});
