import * as Speech from 'expo-speech';

import { createDeviceSpeech } from '@/services/speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn((_text, { onDone }) => onDone()),
  stop: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test.each([
  ['lists a voice', async () => [{ identifier: 'voice' }], true],
  ['lists none', async () => [], false],
  ['fails', () => Promise.reject(new Error('Engine failed')), false],
  ['never answers', () => new Promise(() => {}), false],
])('hasVoice settles if the engine %s', async (_description, listVoices, expectedResult) => {
  jest.useFakeTimers();
  Speech.getAvailableVoicesAsync.mockImplementation(listVoices);
  const result = createDeviceSpeech().hasVoice();
  await jest.advanceTimersByTimeAsync(3000);
  expect(await result).toBe(expectedResult);
});

test('speaks with the offline voice at the given rate', async () => {
  await createDeviceSpeech(async () => 'local').speakText('Mix well.', 0.75);
  expect(Speech.stop).toHaveBeenCalled();
  expect(Speech.speak.mock.calls).toMatchObject([['Mix well.', { voice: 'local', rate: 0.75 }]]);
});

test('passes no text to the engine without an offline voice', async () => {
  const speech = createDeviceSpeech(async () => null);
  await speech.speakText('Mix well.', 1);
  expect(await speech.hasVoice()).toBe(false);
  expect(Speech.speak).not.toHaveBeenCalled();
});

test('a stop cancels speech that has not begun', async () => {
  const speech = createDeviceSpeech();
  const completion = speech.speakText('Mix well.', 1);
  speech.stopSpeaking();
  await completion;
  expect(Speech.speak).not.toHaveBeenCalled();
});

test('splits text that exceeds the length limit of an utterance', async () => {
  const text = '4 degrees Celsius, '.repeat(300);
  await createDeviceSpeech().speakText(text, 1);
  const utterances = Speech.speak.mock.calls.map(([utterance]) => utterance);
  expect(utterances.join('')).toBe(text);
  expect(Math.max(...utterances.map(({ length }) => length))).toBeLessThanOrEqual(4000);
});
