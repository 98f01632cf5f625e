import type { ColorToken } from '@/lib/theme';

export interface ActivityStep {
  /** Truncated for the lock screen. */
  text: string;
  /** The whole reply to the voice command. */
  speechText: string;
}

export interface ActivityRun {
  id: string;
  title: string;
  currentStep: number;
  /** A queued event of this run that is not listed here is newer than `currentStep`, and overrides it. */
  appliedEventIds: readonly string[];
  /** Absent if an earlier snapshot of this run carried them. */
  steps?: ActivityStep[];
}

export interface ActivityTimer {
  label: string;
  /** Epoch milliseconds. */
  endsAt: number;
  color: ColorToken;
}

/** What native code needs to serve the lock screen and the voice command. An absent part is unchanged. */
export interface ActivitySnapshot {
  /** Null if no run is active. */
  run?: ActivityRun | null;
  /** Every running timer, soonest first. */
  timers?: ActivityTimer[];
}
