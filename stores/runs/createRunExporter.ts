import { buildRunExport } from '@/lib/run/buildRunExport';
import { createExportFileName } from '@/lib/run/createExportFileName';
import type { Run } from '@/lib/run/run';

import type { StoreContext } from '../storeContext';

export interface RunExporter {
  /** Opens the share sheet with the run's file. It reports no success, since a cancelled sheet looks the same. */
  exportRun(run: Run): Promise<void>;
}

export function createRunExporter({ services: { fileSharing, locale }, toasts }: StoreContext): RunExporter {
  // Android rejects a second share while one is open.
  let isSharing = false;
  return {
    async exportRun(run) {
      if (isSharing) return;
      isSharing = true;
      try {
        const { timeZone } = locale.getTimeFormat();
        await fileSharing.shareJsonFile(
          createExportFileName(run.protocol.title, run.startedAt, timeZone),
          `${JSON.stringify(buildRunExport(run, timeZone), null, 2)}\n`,
        );
      } catch {
        toasts.showToast({
          message: 'Couldn’t share the file. The run is still on this phone.',
          tone: 'error',
        });
      } finally {
        isSharing = false;
      }
    },
  };
}
