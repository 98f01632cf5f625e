import fc from 'fast-check';

import { flushPromises } from '../../fakes/createFakeServices';
import { launchApp } from '../launchApp';
import { PROTOCOL } from './fixtures';

const ACTIONS = {
  next: ({ runs }) => runs.moveStep(1),
  back: ({ runs }) => runs.moveStep(-1),
  jump: ({ runs }) => runs.jumpToStep(2),
  type: ({ noteDrafts }, actionIndex) => noteDrafts.updateDraft(actionIndex % 4, `Note ${actionIndex}`),
  save: ({ noteDrafts }) => noteDrafts.saveDraft(),
  finish: ({ runs }) => runs.endActiveRun('finished'),
  start: ({ runs }) => runs.startRun(PROTOCOL),
};

/** Returns each run's position and the text of its notes, saved or not. */
function captureState({ runs, noteDrafts }) {
  return runs.getState().records.map(({ id, state, currentStep, stepLog, notes }) => ({
    state,
    currentStep,
    stepLog,
    notes,
    drafts: noteDrafts
      .getState()
      .records.filter((draft) => draft.runId === id && !notes.some((note) => note.id === draft.id)),
  }));
}

test('a kill after any storage operation leaves the state before or after the last action', async () => {
  const action = fc.record({
    name: fc.constantFrom(...Object.keys(ACTIONS), 'type', 'save'),
    operationBudget: fc.constantFrom(0, 1, 2, 3, Infinity, Infinity),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 10, maxLength: 20 }), async (actions) => {
      let app = await launchApp();
      app.stores.runs.startRun(PROTOCOL);
      await flushPromises();

      for (const [actionIndex, { name, operationBudget }] of actions.entries()) {
        const previousState = captureState(app.stores);
        app.services.clock.advanceTime(1000);
        app.services.storage.operationBudget = operationBudget;
        ACTIONS[name](app.stores, actionIndex);
        await flushPromises();
        const nextState = captureState(app.stores);

        app = await app.relaunchApp();
        const expectedStates = operationBudget === Infinity ? [nextState] : [previousState, nextState];
        expect(expectedStates).toContainEqual(captureState(app.stores));
      }
    }),
    { numRuns: 100 },
  );
});
