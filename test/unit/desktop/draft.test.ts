import { buildProtocol } from '@/desktop/draft/buildProtocol';
import { createDraftFromProtocol, createEmptyDraft } from '@/desktop/draft/draft';
import {
  recordRelease,
  requestReplacement,
  setTitle,
  undoEdit,
  updateDraft,
  updateRows,
  useDraftStore,
} from '@/desktop/draft/draftStore';
import {
  includeRow,
  joinWithPreviousStep,
  setStepText,
  setTimerFields,
  splitStep,
} from '@/desktop/draft/rowEdits';
import { rebuildFromSource, setSourceText } from '@/desktop/draft/sourceEdits';

const TEXT = 'Lysis\n1. Add 1 mL of cold buffer to the pellet.\n2. Spin for 5 min.';

const getDraft = () => useDraftStore.getState().draft;
const pasteText = (text) => updateDraft((draft) => setSourceText(draft, text));
const editStep = (id, text) => updateRows((rows) => setStepText(rows, id, text));
const editTimer = (id, fields) => updateRows((rows) => setTimerFields(rows, id, fields));

function releaseProtocol() {
  const { protocol } = buildProtocol(getDraft());
  recordRelease(protocol);
  return protocol;
}

beforeEach(() => {
  useDraftStore.setState(useDraftStore.getInitialState(), true);
  pasteText(TEXT);
});

describe('sourceId and version', () => {
  test('the version rises once for the edits between two releases', () => {
    editStep(0, 'Add buffer.');
    const { sourceId, version } = releaseProtocol();
    expect(version).toBe(1);
    expect(releaseProtocol()).toMatchObject({ sourceId, version: 1 });
    editStep(0, 'Add water.');
    setTitle('Osmotic shock');
    expect(releaseProtocol()).toMatchObject({ sourceId, version: 2 });
  });

  test('undo never reuses a version', () => {
    const { sourceId } = releaseProtocol();
    editStep(0, 'Add water.');
    releaseProtocol();
    undoEdit();
    editStep(0, 'Add saline.');
    expect(releaseProtocol()).toMatchObject({ sourceId, version: 3 });
  });

  test.each([TEXT.replace('5 min', '6 min'), TEXT.replace('Lysis', 'Cell lysis')])(
    'the revised text %j keeps the sourceId',
    (text) => {
      const { sourceId } = releaseProtocol();
      pasteText('');
      pasteText(text);
      expect(releaseProtocol()).toMatchObject({ sourceId, version: 2 });
    },
  );

  test('unrelated text and a new draft each get a new sourceId', () => {
    const protocols = [releaseProtocol()];
    pasteText('Staining\n1. Cover the slide with dye.');
    protocols.push(releaseProtocol());
    requestReplacement(createEmptyDraft());
    pasteText(TEXT);
    protocols.push(releaseProtocol());
    expect(new Set(protocols.map(({ sourceId }) => sourceId)).size).toBe(3);
    expect(protocols.map(({ version }) => version)).toEqual([1, 1, 1]);
  });

  test('an opened protocol keeps its version until it is edited', () => {
    const protocol = {
      sourceId: 'a',
      version: 7,
      title: 'Rest',
      steps: [{ index: 0, text: 'Wait.', durationSec: 90_061, timerLabel: 'Long' }],
    };
    requestReplacement(createDraftFromProtocol(protocol));
    expect(releaseProtocol()).toEqual(protocol);
    editTimer(0, { timerLabel: 'Longer' });
    expect(releaseProtocol()).toMatchObject({ sourceId: 'a', version: 8 });
  });
});

describe('manual edits', () => {
  test('survive a change of the text, and a rebuild can be undone', () => {
    editStep(0, 'Add water.');
    pasteText(`${TEXT}\n3. Decant.`);
    expect(getDraft()).toMatchObject({
      sourceIssue: 'conflictsWithEdits',
      rows: [{ text: 'Add water.' }, {}],
    });
    updateDraft(rebuildFromSource);
    expect(getDraft()).toMatchObject({ sourceIssue: null, rows: [{}, {}, { text: 'Decant.' }] });
    undoEdit();
    expect(getDraft().rows[0].text).toBe('Add water.');
  });

  test('defer a replacement until it is confirmed', () => {
    editStep(0, 'Add water.');
    const newDraft = createEmptyDraft();
    requestReplacement(newDraft);
    expect(useDraftStore.getState()).toMatchObject({ pendingDraft: newDraft, draft: { title: 'Lysis' } });
  });
});

describe('rows', () => {
  test('a timer follows its text until the user sets it', () => {
    editStep(1, 'Shake for 8 min.');
    expect(getDraft().rows[1]).toMatchObject({ durationText: '8 min', timerLabel: 'Shake' });
    editTimer(1, { durationText: '90s' });
    editStep(1, 'Shake for 9 min.');
    expect(getDraft().rows[1].durationText).toBe('90s');
  });

  test('joining and splitting move the timer with its sentence', () => {
    const { steps } = buildProtocol(getDraft()).protocol;
    const texts = steps.map(({ text }) => text);
    updateRows((rows) => joinWithPreviousStep(rows, 1));
    expect(getDraft().rows).toMatchObject([{ text: texts.join('\n'), durationText: '5 min' }]);
    updateRows((rows) => splitStep(rows, 0, texts));
    expect(buildProtocol(getDraft()).protocol.steps).toEqual(steps);
  });

  test('excluded text is sent only once it is included', () => {
    pasteText(`${TEXT}\nReferences\nThe kit manual.`);
    expect(releaseProtocol().steps).toHaveLength(2);
    updateRows((rows) => includeRow(rows, 2));
    expect(releaseProtocol().steps[2].text).toBe('References\nThe kit manual.');
  });

  test('an invalid timer or an empty step is reported with its index', () => {
    editTimer(1, { durationText: '5' });
    expect(buildProtocol(getDraft())).toMatchObject({ ok: false, stepIndex: 1 });
    undoEdit();
    editStep(0, ' ');
    expect(buildProtocol(getDraft())).toEqual({ ok: false, stepIndex: 0, message: 'Step 1 has no text' });
  });
});
