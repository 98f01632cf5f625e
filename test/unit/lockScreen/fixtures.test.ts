import { getContent, simulateLockScreen } from '@/dev/services/simulateLockScreen';

import { initialSnapshot, scenarios } from '../../native/lockScreenFixtures.json';

// The Swift and Kotlin stores run the same scenarios in test/native/.
test.each(scenarios)('$name', async ({ operations }) => {
  const files = new Map();
  const storage = {
    getItem: (name) => files.get(name) ?? null,
    setItem: (name, text) => files.set(name, text),
  };
  let lockScreen = simulateLockScreen(storage);
  expect(lockScreen.moveStep(1, 'e0', 0)).toBe('No protocol running');
  await lockScreen.nativeModule.publishSnapshot(JSON.stringify(initialSnapshot));

  const handlers = {
    publish: (snapshot) => lockScreen.nativeModule.publishSnapshot(JSON.stringify(snapshot)),
    move: ({ offset, eventId, now, expectedReply }) =>
      expect(lockScreen.moveStep(offset, eventId, now)).toBe(expectedReply),
    readContent: ({ now, expected = null }) =>
      expect(getContent(lockScreen.stateFile.getState(), lockScreen.stepsFile.getState(), now)).toEqual(
        expected,
      ),
    expectedEvents: (events) =>
      expect(JSON.parse(lockScreen.nativeModule.getPendingEventsJson())).toEqual(events),
    acknowledge: (eventIds) => lockScreen.nativeModule.acknowledgeEvents(eventIds),
    overwriteFiles: (text) => [...files.keys()].forEach((name) => files.set(name, text)),
    restart: () => (lockScreen = simulateLockScreen(storage)),
  };
  for (const [name, argument] of operations.flatMap(Object.entries)) await handlers[name](argument);
});
