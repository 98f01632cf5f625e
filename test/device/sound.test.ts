import { readFileSync } from 'node:fs';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';
import { WaveFile } from 'wavefile';

import { createDeviceSound } from '@/services/sound';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => {}) }));

let calls;
let player;
let sound;

beforeEach(() => {
  calls = [];
  player = {
    playing: false,
    seekTo: async (seconds) => calls.push(`seekTo ${seconds}`),
    play: () => calls.push('play'),
    pause: () => calls.push('pause'),
  };
  createAudioPlayer.mockReturnValue(player);
  sound = createDeviceSound();
});

test('sets the audio mode at startup', () => {
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
  });
});

test('plays from the start, and pauses only while playing', async () => {
  sound.stopAlarm();
  await sound.playAlarm();
  player.playing = true;
  sound.stopAlarm();
  expect(calls).toEqual(['seekTo 0', 'play', 'pause']);
});

test('stops on a return from the background, but not after a system prompt', () => {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'active'].forEach(handleChange);
  expect(calls).toEqual([]);
  ['background', 'active'].forEach(handleChange);
  expect(calls).toEqual(['pause']);
});

test('the alarm is linear PCM and under the 30 s that iOS allows a notification sound', () => {
  const { bitDepth, data, fmt } = new WaveFile(readFileSync('assets/timer_done.wav'));
  expect(bitDepth).toBe('16');
  expect(data.chunkSize / fmt.byteRate).toBeLessThan(30);
});
