import type { ProtocolContent } from '@/lib/protocol/protocol';

type StepDefinition = [text: string, durationSec?: number, timerLabel?: string];

const MINUTE = 60;
const HOUR = 3600;

function defineProtocol(sourceId: string, title: string, definitions: StepDefinition[]): ProtocolContent {
  const steps = definitions.map(([text, durationSec = null, timerLabel = null], index) => ({
    index,
    text,
    durationSec,
    timerLabel,
  }));
  return { sourceId, version: 1, title, steps };
}

export const WESTERN_BLOT = defineProtocol('86663d48-96e2-4603-a966-6aa0e30b8b75', 'Western blot', [
  ['Mix 20 µg of each lysate with 4× sample buffer and heat at 95 °C for 5 min.', 5 * MINUTE, 'Denature'],
  ['Load the samples beside 5 µL of ladder and run the gel at 120 V for 75 min.', 75 * MINUTE, 'Gel'],
  [
    'Wet the PVDF in methanol, build the stack without bubbles and transfer at 100 V for 1 h on ice.',
    HOUR,
    'Transfer',
  ],
  [
    'Block the membrane in 10 mL of 5% milk in TBST for 1 h at room temperature, rocking gently.',
    HOUR,
    'Block',
  ],
  ['Add primary antibody at 1:1000 in 5 mL of blocking buffer. Rock overnight at 4 °C.'],
  ['Wash 3 × 5 min in 15 mL of TBST.', 5 * MINUTE, 'Wash'],
  ['Add HRP secondary antibody at 1:5000 in 10 mL of blocking buffer and rock for 1 h.', HOUR, 'Secondary'],
  ['Wash 3 × 10 min in 15 mL of TBST.', 10 * MINUTE, 'Wash'],
  ['Cover the membrane with 2 mL of ECL substrate for 2 min, drain it and image.', 2 * MINUTE, 'ECL'],
]);

const MINIPREP = defineProtocol('5075dda3-ad22-47d7-b3c3-f7327251dbd3', 'Plasmid miniprep', [
  ['Pellet 2 mL of overnight culture at 8,000 × g for 2 min.', 2 * MINUTE, 'Pellet'],
  ['Pour off the medium and resuspend the cells in 250 µL of cold resuspension buffer.'],
  ['Add 250 µL of lysis buffer, invert 6 times and leave for 3 min. Do not vortex.', 3 * MINUTE, 'Lysis'],
  ['Add 350 µL of neutralisation buffer and invert at once, until white flakes form.'],
  ['Spin at 16,000 × g for 10 min.', 10 * MINUTE, 'Clear lysate'],
  ['Move the supernatant to a spin column without touching the pellet.'],
  ['Spin for 1 min and empty the collection tube.', MINUTE, 'Bind'],
  ['Add 700 µL of wash buffer, spin for 1 min and empty the tube again.', MINUTE, 'Wash'],
  ['Spin the empty column for 2 min to dry it.', 2 * MINUTE, 'Dry'],
  ['Stand the column in a clean tube, add 50 µL of elution buffer and wait 2 min.', 2 * MINUTE, 'Soak'],
  ['Spin for 1 min to collect the DNA.', MINUTE, 'Elute'],
  ['Measure the concentration, label the tube and store it at −20 °C.'],
]);

const TRANSFORMATION = defineProtocol('4b505347-8b14-40c9-a97b-509d61d9bec5', 'Heat-shock transformation', [
  ['Thaw 50 µL of competent cells on ice for 10 min.', 10 * MINUTE, 'Thaw'],
  ['Add 2 µL of plasmid and flick the tube to mix.'],
  ['Leave on ice for 30 min. Meanwhile, warm the plates to 37 °C.', 30 * MINUTE, 'Ice'],
  ['Hold the tube in the 42 °C bath for 45 s.', 45, 'Heat shock'],
  ['Return it to ice for 2 min.', 2 * MINUTE, 'Ice'],
  ['Add 450 µL of SOC and shake at 220 rpm and 37 °C for 1 h.', HOUR, 'Recovery'],
  ['Spread 100 µL on a selective plate.'],
  ['Incubate the plate upside down at 37 °C overnight.'],
]);

const PASSAGING = defineProtocol('54f3e765-6f66-4105-89fb-1d8886ea3868', 'Passaging adherent cells', [
  ['Warm the medium, PBS and trypsin to 37 °C for 15 min.', 15 * MINUTE, 'Warm'],
  ['Check that the cells are about 80% confluent and the medium is clear.'],
  ['Aspirate the medium and rinse the T75 flask with 10 mL of PBS.'],
  ['Add 2 mL of 0.05% trypsin and incubate at 37 °C for 4 min.', 4 * MINUTE, 'Trypsin'],
  ['Tap the flask and check that the cells have let go.'],
  ['Add 8 mL of medium and move everything to a 15 mL tube.'],
  ['Spin at 200 × g for 5 min.', 5 * MINUTE, 'Spin'],
  ['Aspirate, then resuspend the pellet in 5 mL of medium.'],
  ['Split 1:5 by adding 1 mL of cells to 14 mL of medium in a new flask.'],
  ['Write the date and passage number on the flask and return it to the incubator.'],
]);

/** In import order, so the last is listed first. */
export const SAMPLE_PROTOCOLS = [PASSAGING, TRANSFORMATION, WESTERN_BLOT, MINIPREP];
