import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';

import alarmSound from '@/assets/timer_done.wav';

export interface SoundService {
  /** Plays the alarm once, from its start. */
  playAlarm(): Promise<void>;
  stopAlarm(): void;
}

/** Also sets the app's audio mode, which lets both the alarm and read-aloud be heard in iOS's silent mode. */
export function createDeviceSound(): SoundService {
  // `playsInSilentMode` is natively false on iOS, where `duckOthers` throws without it.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch((error: unknown) =>
    console.warn('Setting the audio mode failed', error),
  );
  const player = createAudioPlayer(alarmSound);
  // On a return from the background, expo-audio resumes an alarm that was cut off, however long ago.
  let wasInBackground = false;
  AppState.addEventListener('change', (state) => {
    if (wasInBackground) player.pause();
    wasInBackground = state === 'background';
  });
  return {
    async playAlarm() {
      await player.seekTo(0);
      player.play();
    },
    stopAlarm() {
      // On iOS, `pause` also deactivates the audio session, which would cut off a step that is being read aloud.
      if (player.playing) player.pause();
    },
  };
}
