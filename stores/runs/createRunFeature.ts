import type { Feature } from '../feature';
import type { FeatureContext } from '../storeContext';
import { createRunExporter } from './createRunExporter';
import { createNoteDraftStore } from './noteDraftStore';
import { createProtocolStore } from './protocolStore';
import { createRunStore } from './runStore';

export function createRunFeature(context: FeatureContext) {
  const runs = createRunStore(context);
  const protocols = createProtocolStore(context, runs);
  const noteDrafts = createNoteDraftStore(context, runs);
  const feature: Feature = {
    collections: [protocols, runs, noteDrafts],
    isDeferred: true,
    clearDevice: () => context.services.fileSharing.deleteFiles(),
  };
  return { stores: { protocols, runs, noteDrafts, runExporter: createRunExporter(context) }, feature };
}
