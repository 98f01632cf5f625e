import type { ActivitySnapshot } from '@/lib/activity/activitySnapshot';
import type { StepEvent } from '@/lib/run/run';
import type { LockScreenModule } from '@/modules/lock-screen';

export interface LiveActivityService {
  /** Resolves once `snapshot` is stored, even if the system refuses to show it. */
  publishSnapshot(snapshot: ActivitySnapshot): Promise<void>;
  /** Returns the lock-screen and voice events that have not been acknowledged, oldest first. Never throws. */
  getPendingEvents(): StepEvent[];
  acknowledgeEvents(eventIds: readonly string[]): Promise<void>;
  /** Calls `listener` after each press or voice command. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

/** Swift's JSONDecoder rejects a whole document that holds an unpaired surrogate. */
function replaceUnpairedSurrogates(_key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return value.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (match) =>
    match.length === 2 ? match : '\uFFFD',
  );
}

/** With a null `nativeModule`, nothing is shown and no event arrives. */
export function createLiveActivity(nativeModule: LockScreenModule | null): LiveActivityService {
  return {
    publishSnapshot: async (snapshot) =>
      nativeModule?.publishSnapshot(JSON.stringify(snapshot, replaceUnpairedSurrogates)),
    getPendingEvents: () => (nativeModule ? JSON.parse(nativeModule.getPendingEventsJson()) : []),
    acknowledgeEvents: async (eventIds) => nativeModule?.acknowledgeEvents(eventIds),
    subscribe(listener) {
      const subscription = nativeModule?.addListener('onStepEvent', listener);
      return () => subscription?.remove();
    },
  };
}
