import { Asset } from 'expo-asset';

import alarmSound from '@/assets/timer_done.wav';
import type { SoundService } from '@/services/sound';

import { dispatchDeviceEvent } from './deviceEvents';

/** A browser refuses playback until the page has been clicked, and expo-audio leaves that rejection unhandled. */
export function createBrowserSound(): SoundService {
  let audio: HTMLAudioElement | undefined;
  return {
    playAlarm() {
      dispatchDeviceEvent('sound');
      audio ??= new Audio(Asset.fromModule(alarmSound).uri);
      audio.currentTime = 0;
      return audio.play();
    },
    stopAlarm: () => audio?.pause(),
  };
}
