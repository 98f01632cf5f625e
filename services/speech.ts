import * as Speech from 'expo-speech';

export interface SpeechService {
  /** Resolves to whether a voice is installed. It always settles. */
  hasVoice(): Promise<boolean>;
  /** Interrupts any current speech. Resolves once `text` has been spoken or stopped. A `rate` of 1 is normal. */
  speakText(text: string, rate: number): Promise<void>;
  stopSpeaking(): void;
}

/** `getAvailableVoicesAsync` never settles if the speech engine fails to start. */
const VOICE_TIMEOUT_MS = 3000;

export function createDeviceSpeech(): SpeechService {
  return {
    hasVoice: () =>
      Promise.race([
        Speech.getAvailableVoicesAsync().then(
          (voices) => voices.length > 0,
          () => false,
        ),
        new Promise<boolean>((resolve) => setTimeout(() => resolve(false), VOICE_TIMEOUT_MS)),
      ]),
    async speakText(text, rate) {
      await Speech.stop();
      await new Promise<void>((resolve) =>
        Speech.speak(text, { rate, onDone: resolve, onStopped: resolve, onError: () => resolve() }),
      );
    },
    stopSpeaking: () => void Speech.stop(),
  };
}
