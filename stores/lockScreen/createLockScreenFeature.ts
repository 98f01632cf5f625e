import { type ActivitySource, buildActivitySnapshot } from '@/lib/activity/buildActivitySnapshot';
import type { Services } from '@/services';

import { createReconciler } from '../createReconciler';
import { combineSubscriptions, type Feature } from '../feature';
import type { RunStore } from '../runs/runStore';
import type { TimerStore } from '../timers/timerStore';

/** Publishes the active run and the timers to the lock screen, and applies the events that come back. */
export function createLockScreenFeature(
  { clock, lifecycle, liveActivity }: Services,
  runs: RunStore,
  timers: TimerStore,
): Feature {
  let publishedSource: ActivitySource = {};

  const getPendingEventIds = () => liveActivity.getPendingEvents().map(({ id }) => id);

  /** An empty collection that is not `ready` is unknown, unless this launch has already published from it. */
  function readSource(): ActivitySource {
    const { records, status } = timers.getState();
    const isRunKnown = runs.getState().status === 'ready' || publishedSource.run !== undefined;
    const areTimersKnown = status === 'ready' || records.length > 0 || publishedSource.timers !== undefined;
    return {
      run: runs.getActiveRun() ?? (isRunKnown ? null : undefined),
      timers: areTimersKnown ? records : undefined,
    };
  }

  /** Timeouts do not fire in the background, so leaving the app ends the wait. */
  async function yieldThread(): Promise<void> {
    if (!lifecycle.isForeground()) return;
    await new Promise<void>((resolve) => {
      const endWait = () => {
        cancelWait();
        resolve();
      };
      const cancelWait = combineSubscriptions([clock.setTimeout(endWait, 0), lifecycle.subscribe(endWait)]);
    });
  }

  const reconcileLockScreen = createReconciler('the lock screen', async () => {
    // Read before applying: native code may queue a further event at any moment, which must stay queued.
    const eventIds = runs.getState().status === 'ready' ? getPendingEventIds() : [];
    runs.applyPendingEvents();

    const source = readSource();
    const snapshot = await buildActivitySnapshot(source, publishedSource, yieldThread);
    if (snapshot) await liveActivity.publishSnapshot(snapshot);
    publishedSource = source;

    if (eventIds.length > 0 && (await runs.flushWrites())) await liveActivity.acknowledgeEvents(eventIds);
  });

  return {
    collections: [],
    connectDevice: () =>
      combineSubscriptions(
        [runs, timers, liveActivity, lifecycle].map((source) => source.subscribe(reconcileLockScreen)),
      ),
    async clearDevice() {
      await liveActivity.publishSnapshot({ run: null, timers: [] });
      await liveActivity.acknowledgeEvents(getPendingEventIds());
    },
  };
}
