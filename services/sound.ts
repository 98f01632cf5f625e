import { createAudioPlayer } from 'expo-audio';

import alarmSound from '@/assets/timer_done.wav';

export interface SoundService {
  playAlarm(): Promise<void>;
  stopAlarm(): void;
}

export function createDeviceSound(): SoundService {
  const player = createAudioPlayer(alarmSound);
  return {
    async playAlarm() {
      await player.seekTo(0);
      player.play();
    },
    stopAlarm: () => player.pause(),
  };
}
