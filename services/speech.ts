import * as Speech from 'expo-speech';

export interface SpeechService {
  /** Resolves to whether a voice is installed. It always settles. */
  hasVoice(): Promise<boolean>;
  /** Interrupts any current speech. Resolves once `text` has been spoken or stopped. A `rate` of 1 is normal. */
  speakText(text: string, rate: number): Promise<void>;
  stopSpeaking(): void;
}

type VoiceOptions = Pick<Speech.SpeechOptions, 'voice'>;

/** A query for voices never settles if the speech engine fails to start. */
const VOICE_TIMEOUT_MS = 3000;

/** Splits between words. Android rejects an utterance over 4,000 characters, and then calls no callback. */
const UTTERANCE_PATTERN = /[^]{1,3000}\S{0,1000}/g;

function speakUtterance(text: string, options: Speech.SpeechOptions): Promise<void> {
  return new Promise((resolve) => {
    const onEnd = () => resolve();
    Speech.speak(text, { ...options, onDone: onEnd, onStopped: onEnd, onError: onEnd });
  });
}

/**
 * `findOfflineVoice` resolves to the identifier of a voice that needs no network, or to null if there is none,
 * in which case nothing is spoken. Without it, the system's default voice speaks.
 */
export function createDeviceSpeech(findOfflineVoice?: () => Promise<string | null>): SpeechService {
  let latestRequestId = 0;

  async function queryVoice(): Promise<VoiceOptions | null> {
    if (!findOfflineVoice) return (await Speech.getAvailableVoicesAsync()).length > 0 ? {} : null;
    const voice = await findOfflineVoice();
    return voice === null ? null : { voice };
  }

  function findVoice(): Promise<VoiceOptions | null> {
    return new Promise((resolve) => {
      const timeout = setTimeout(() => resolve(null), VOICE_TIMEOUT_MS);
      void queryVoice()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timeout));
    });
  }

  return {
    hasVoice: async () => (await findVoice()) !== null,
    async speakText(text, rate) {
      const requestId = ++latestRequestId;
      const [voiceOptions] = await Promise.all([findOfflineVoice ? findVoice() : {}, Speech.stop()]);
      for (const utterance of text.match(UTTERANCE_PATTERN) ?? []) {
        if (!voiceOptions || requestId !== latestRequestId) return;
        await speakUtterance(utterance, { ...voiceOptions, rate });
      }
    },
    stopSpeaking() {
      latestRequestId += 1;
      void Speech.stop();
    },
  };
}
