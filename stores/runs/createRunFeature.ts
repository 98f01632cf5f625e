import type { Feature } from '../feature';
import type { FeatureContext } from '../storeContext';
import { createProtocolStore } from './protocolStore';
import { createRunStore } from './runStore';

export function createRunFeature(context: FeatureContext) {
  const protocols = createProtocolStore(context);
  const runs = createRunStore(context);
  const feature: Feature = {
    collections: [protocols, runs],
    isDeferred: true,
    clearDevice: () => context.services.fileSharing.deleteFiles(),
  };
  return { stores: { protocols, runs }, feature };
}
