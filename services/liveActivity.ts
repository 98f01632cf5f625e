import type { StepEvent } from '@/lib/run/run';

export interface LiveActivityService {
  /** Returns the lock-screen and voice events that have not been acknowledged, oldest first. */
  getPendingEvents(): StepEvent[];
}

/** Serves a build that lacks the native module. */
export const unavailableLiveActivity: LiveActivityService = { getPendingEvents: () => [] };
