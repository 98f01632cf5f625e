/** Each action takes the app, `selectIndex(count)`, and `markDeleted(collectionName, id)` for deletions that the user intends. */
export const USER_ACTIONS = {
  importProtocol({ stores }, selectIndex) {
    // Some are large enough that their runs are stored in chunks.
    const stepCount = selectIndex(4) === 0 ? 150 : 5;
    const steps = Array.from({ length: stepCount }, (_, index) => ({
      index,
      text: 'Mix. '.repeat(stepCount),
      durationSec: 60,
      timerLabel: null,
    }));
    stores.protocols.importProtocol({
      sourceId: `source-${selectIndex(5)}`,
      version: 1,
      title: 'Protocol',
      steps,
    });
  },
  deleteProtocol({ stores }, selectIndex, markDeleted) {
    const protocol = selectRecord(stores.protocols, selectIndex);
    if (!protocol) return;
    markDeleted('protocols', protocol.id);
    for (const run of stores.runs.getState().records)
      if (run.protocolId === protocol.id) markDeleted('runs', run.id);
    stores.protocols.deleteProtocol(protocol.id);
  },
  startRun({ stores }, selectIndex) {
    const protocol = selectRecord(stores.protocols, selectIndex);
    if (protocol) stores.runs.startRun(protocol);
  },
  endRun: ({ stores }, selectIndex) => stores.runs.endActiveRun(['finished', 'abandoned'][selectIndex(2)]),
  moveStep: ({ stores }, selectIndex) => stores.runs.moveStep(selectIndex(3) === 0 ? -1 : 1),
  moveStepOnLockScreen: ({ services }, selectIndex) =>
    services.liveActivity.moveStep(selectIndex(3) === 0 ? -1 : 1),
  editNote: ({ stores }, selectIndex) =>
    stores.noteDrafts.updateDraft(selectIndex(5), `Note ${selectIndex(1000)}`),
  saveNote: ({ stores }) => stores.noteDrafts.saveDraft(),
  startTimer: ({ stores }, selectIndex) =>
    stores.timers.startTimer({ label: 'Spin', durationSec: 1 + selectIndex(3600), colorIndex: 0 }),
  changeTimer({ stores }, selectIndex) {
    const timer = selectRecord(stores.timers, selectIndex);
    if (timer) stores.timers[['pauseTimer', 'resumeTimer', 'extendTimer'][selectIndex(3)]](timer.id);
  },
  removeTimer({ stores }, selectIndex, markDeleted) {
    const timer = selectRecord(stores.timers, selectIndex);
    if (!timer) return;
    markDeleted('timers', timer.id);
    stores.timers[timer.state === 'done' ? 'dismissTimer' : 'cancelTimer'](timer.id);
  },
  saveCount({ stores }, selectIndex) {
    stores.cellCounter.startNewCount();
    for (let tapCount = 1 + selectIndex(5); tapCount > 0; tapCount -= 1)
      stores.cellCounter.countCell(['live', 'dead'][selectIndex(2)]);
    stores.cellCounter.saveCount();
  },
  addPreset: ({ stores }, selectIndex) =>
    stores.presets.addPreset({ name: 'Preset', durationSec: 1 + selectIndex(600) }),
  editDilution: ({ stores }, selectIndex) =>
    stores.calculators.getInputSource('dilution').updateInputs({ v2: String(selectIndex(100)) }),
  editSettings: ({ stores }, selectIndex) =>
    stores.settings.updateSettings({ haptics: selectIndex(2) === 0 }),
};

function selectRecord(collection, selectIndex) {
  const { records } = collection.getState();
  return records[selectIndex(Math.max(records.length, 1))];
}
