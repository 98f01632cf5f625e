import { createStores } from '@/stores/createStores';
import { startStores, synchronizeCollections } from '@/stores/lifecycle';

import { createFakeClock } from '../fakes/clock';
import { createFakeServices, flushPromises } from '../fakes/createFakeServices';

/** Starts every store on fake services, as a launch does. */
export async function launchApp({ device = {}, ...serviceOverrides } = {}) {
  const services = createFakeServices({ device, ...serviceOverrides });
  const stores = createStores(services);
  const stopStores = startStores(stores, services);
  await synchronizeCollections(stores);
  await flushPromises();

  /** Kills the app without letting it finish any write, and launches it again on the same device. */
  function relaunchApp(nextOverrides = {}) {
    services.storage.operationBudget = 0;
    stopStores();
    return launchApp({
      device,
      clock: createFakeClock(services.clock.getTime()),
      ...nextOverrides,
    });
  }

  return { services, stores, relaunchApp };
}
