/**
 * Returns a function that requests a run of `reconcile`. Runs never overlap, and all requests made during one run
 * lead to a single further run, so the last run always sees the newest state.
 */
export function createReconciler(name: string, reconcile: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isQueued = false;
  return () => {
    if (isQueued) return lastRun;
    isQueued = true;
    lastRun = lastRun
      .then(() => {
        isQueued = false;
        return reconcile();
      })
      .catch((error: unknown) => console.warn(`Reconciliation of ${name} failed`, error));
    return lastRun;
  };
}
