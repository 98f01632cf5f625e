import { type Protocol, protocolSchema } from '@/lib/protocol/protocol';

import { type Collection, persistCollection } from '../persistence/persistCollection';
import type { StoreContext } from '../storeContext';

export type ProtocolStore = Collection<Protocol>;

export function createProtocolStore(context: StoreContext): ProtocolStore {
  return persistCollection(
    { name: 'protocols', label: 'protocols', schema: protocolSchema, getId: ({ id }) => id },
    context,
  );
}
