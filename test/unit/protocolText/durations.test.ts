import fc from 'fast-check';

import { parseDurationInput } from '@/lib/protocol/text/parseDurationInput';
import { readStepTimer } from '@/lib/protocol/text/readStepTimer';
import { formatDuration, MAX_DURATION_SEC } from '@/lib/time/duration';

describe('readStepTimer', () => {
  test.each([
    ['Vortex 30s', 30],
    ['Vortex 30 sec.', 30],
    ['Digest 2 hrs', 7200],
    ['DIGEST 2 HOURS', 7200],
    ['Digest for 2 H at 37 °C', 7200],
    ['Run for 1 h 30 min', 5400],
    ['Run for 1 hour and 30 minutes', 5400],
    ['Run 1h30', 5400],
    ['Run 1h30m', 5400],
    ['Run 1h30min', 5400],
    ['Run 1.5 h', 5400],
    ['Run 1,5 h', 5400],
    ['Run 1½ hours', 5400],
    ['Run 1 1/2 hours', 5400],
    ['Run for an hour and a half', 5400],
    ['Run for one and a half hours', 5400],
    ['Wait .5 h', 1800],
    ['Wait half an hour', 1800],
    ['Wait 1,200 s', 1200],
    ['Extend 2 min 30 s', 150],
    ['Do a 5-minute wash', 300],
    ['Wait ten minutes', 600],
    ['Wait sixteen hours', 57_600],
    ['Wait forty-five seconds', 45],
    ['Wait 5 more minutes', 300],
    ['Wait 10\u00A0min', 600],
    ['Wait ~10 min', 600],
    ['Grow for 2 days', 172_800],
    ['Dry 5-10 min', 300],
    ['Dry 5 – 10 min', 300],
    ['Dry five to ten minutes', 300],
    ['Dry between 5 and 10 min', 300],
    ['Dry 5 ± 1 min', 300],
    ['Stain 45 min - 2 hr', 2700],
    ['Wash 3 × 5 min', 300],
    ['Wash 3x5min', 300],
    ['Wash 3 X 5 min', 300],
    ['Wash 5 min x3', 300],
    ['Wash twice, 5 min per wash', 300],
    ['Do three 5-min washes', 300],
    ["Boil for 5' and cool", 300],
    ['95 °C 30"', 30],
    ['72 °C - 90 s', 90],
    ["Spin 5' at 13k rpm", 300],
    ["Wash 3x 5' in PBS", 300],
    ["Incubate 30' RT", 1800],
    ['Vortex 30" and spin', 30],
    [`Heat for 1'30"`, 90],
    ["Run 1h 30'", 5400],
    ['Grow for 2d at 30 °C', 172_800],
    ['Spin at 4 °C, 00:05:00', 300],
    ['Incubate 16:00:00 at 4 °C', 57_600],
    ['Extend for 1:30 min', 90],
    ['Run 1:30 h', 5400],
    ["Spin 12,000g 15' 4C", 900],
    ["Keep on ice 10'", 600],
    ['Run 1 hr. 30 min.', 5400],
    ['Run 1 hour, 30 minutes', 5400],
    ['Run for 1 hr. 10 min before the end, warm the buffer.', 3600],
    ['Run 2 and 1/2 hours', 9000],
    ['Wait 1/3 h', 1200],
    ['Wait one hundred and twenty seconds', 120],
    ['Wait five (5) minutes', 300],
    ['Wait three quarters of an hour', 2700],
    ['Wait a quarter hour', 900],
    ['Shake for another hour', 3600],
    ['24 h after transfection, wash for 5 min', 300],
    ['At 48 h post-infection, fix for 10 min', 600],
    ['24 h after seeding, change the medium', 86_400],
    ['Rest 30 min before loading, then spin 1 min', 1800],
    ['Do not exceed 5 min. Lyse for 2 min.', 120],
    ['Amplify 18s rDNA for 30 min', 1800],
    ['Run a 2d gel for 2 h', 7200],
    ['Repeat step 2 - 10 min', 600],
    ['Spin at 12,000 × g, 15 min, 4 °C', 900],
    ['Invert every 10 min for 1 h', 3600],
    ['Read the plate every 10 min', 600],
    ['Heat for 45 s, then chill for 2 min', 45],
    ['Add the enzyme.\nImportant: stop after 3 min.', 180],
  ])('reads %j as %d s', (text, expectedSec) => {
    expect(readStepTimer(text).durationSec).toBe(expectedSec);
  });

  test.each([
    'Incubate overnight at 4 °C',
    'Incubate O/N',
    'Wait a few minutes',
    'Dilute 1:10',
    'Extract with 25:24:1 phenol mix',
    "Fill in the 3' overhang",
    "Design primers for 5' end labelling",
    'Spin at 300 rpm, then 14,000 x g',
    'Shake at 200 min⁻¹',
    'Pump at 2 mL/min',
    'Extend for 1 min/kb',
    'Extend 30 s per kb',
    'Amplify the 16S gene',
    'Add 5 M NaCl and 2 mM DTT to a 10 cm dish',
    'Add 3H-thymidine and CaCl2·2H2O',
    'Use a 3D culture',
    'Grow 3d spheroids',
    'Induce at 12:00 h',
    'Repeat steps 3a-3d as in Fig. 2d',
    'Amplify the 16s rRNA gene',
    'Mix the solvents 50:25:25',
    "Design primers for 5' and 3' ends",
    'Pick 3-day-old seedlings',
    'Do a second wash',
    'Use fresh ones',
    'Take 5 samples and 2 minipreps on day 2',
    'Store at 4 °C for up to 2 weeks',
    'Age for 45 days',
    'Add the enzyme.\nTip: it takes 10 min to thaw.',
  ])('gives %j no timer', (text) => {
    expect(readStepTimer(text)).toEqual({ durationSec: null, timerLabel: null });
  });

  test.each([
    ['Add wash buffer and centrifuge for 1 min.', 'Spin'],
    ['Incubate in wash buffer in a heat block for 5 min.', 'Incubate'],
    ['Spin tubes for 1 min.', 'Spin'],
    ['Cells were washed and fixed for 10 min.', 'Fix'],
    ['Wash the fixed cells for 10 min.', 'Wash'],
    ['Heat-shock for 45 s.', 'Heat shock'],
    ['Finish with a 5-minute wash.', 'Wash'],
    ['Incubate (shake gently) for 1 h.', 'Incubate'],
    ['Leave for 2 min on ice.', 'On ice'],
    ['Vortex. Wait 5 min.', null],
  ])('labels the timer of %j as %j', (text, expectedLabel) => {
    expect(readStepTimer(text).timerLabel).toBe(expectedLabel);
  });
});

describe('parseDurationInput', () => {
  test.each([
    [' ', null],
    ['5m', 300],
    ['5 MIN.', 300],
    ['1h30m', 5400],
    ['2m30s', 150],
    ['1d12h', 129_600],
    ['1:30:15', 5415],
    ['1:30 min', 90],
    [' 1  h  30 min ', 5400],
  ])('reads %j as %j', (input, expectedSec) => {
    expect(parseDurationInput(input)).toEqual({ ok: true, durationSec: expectedSec });
  });

  test.each([
    ['5', 'missingUnit'],
    ['1:30', 'missingUnit'],
    ['overnight', 'invalid'],
    ['-5 min', 'invalid'],
    ['1 h 30', 'invalid'],
    ['0 s', 'outOfRange'],
    ['31 days', 'outOfRange'],
  ])('rejects %j as %s', (input, error) => {
    expect(parseDurationInput(input)).toEqual({ ok: false, error });
  });

  test('inverts formatDuration', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_DURATION_SEC }), (durationSec) => {
        expect(parseDurationInput(formatDuration(durationSec))).toEqual({ ok: true, durationSec });
      }),
    );
  });
});
