import type { Run } from './run';
import { RUN_EXPORT_FORMAT, RUN_EXPORT_VERSION, type RunExport } from './runExport';

/** Returns the content of the export file, without the run's internal fields. `timeZone` is an IANA name. */
export function buildRunExport(run: Run, timeZone: string): RunExport {
  const { id, protocolId, protocol, state, startedAt, finishedAt, currentStep, stepLog, notes } = run;
  return {
    format: RUN_EXPORT_FORMAT,
    formatVersion: RUN_EXPORT_VERSION,
    timeZone,
    protocol,
    run: { id, protocolId, state, startedAt, finishedAt, currentStep, stepLog, notes },
  };
}
