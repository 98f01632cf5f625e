import { createUniqueName } from '@/lib/createUniqueName';
import { type Protocol, type ProtocolContent, protocolSchema } from '@/lib/protocol/protocol';
import { toTimestamp } from '@/lib/time/timestamp';

import { type Collection, persistCollection } from '../persistence/persistCollection';
import type { StoreContext } from '../storeContext';
import type { RunStore } from './runStore';

export interface ProtocolStore extends Collection<Protocol> {
  /** Returns the first stored protocol that has the same `sourceId` and `version`. */
  findDuplicate(content: ProtocolContent): Protocol | undefined;
  /** Adds a protocol. A duplicate gets a title of its own, such as `Western blot (2)`. */
  importProtocol(content: ProtocolContent): Protocol;
  /** Keeps `protocolId`, and with it the past runs. */
  replaceProtocol(protocolId: string, content: ProtocolContent): void;
  renameProtocol(protocol: Protocol, title: string): void;
  /** Deletes the protocol's runs too. */
  deleteProtocol(protocolId: string): void;
}

export function createProtocolStore(context: StoreContext, runs: RunStore): ProtocolStore {
  const { clock, ids } = context.services;
  const collection = persistCollection<Protocol>(
    { name: 'protocols', label: 'protocols', schema: protocolSchema, getId: ({ id }) => id },
    context,
  );

  const findDuplicate: ProtocolStore['findDuplicate'] = (content) =>
    collection
      .getState()
      .records.find(({ sourceId, version }) => sourceId === content.sourceId && version === content.version);

  function saveContent(id: string, content: ProtocolContent): Protocol {
    const protocol = { ...content, id, importedAt: toTimestamp(clock.getTime()) };
    collection.saveRecord(protocol);
    return protocol;
  }

  return {
    ...collection,
    findDuplicate,
    importProtocol(content) {
      const takenTitles = findDuplicate(content)
        ? collection.getState().records.map(({ title }) => title)
        : [];
      return saveContent(ids.createId(), { ...content, title: createUniqueName(content.title, takenTitles) });
    },
    replaceProtocol: saveContent,
    renameProtocol: (protocol, title) => collection.saveRecord({ ...protocol, title }),
    deleteProtocol(protocolId) {
      runs.removeRecords((run) => run.protocolId === protocolId);
      collection.removeRecords(({ id }) => id === protocolId);
    },
  };
}
