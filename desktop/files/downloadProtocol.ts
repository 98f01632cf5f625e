import type { ProtocolContent } from '@/lib/protocol/protocol';
import { serializeProtocol } from '@/lib/protocol/serializeProtocol';

export function downloadProtocol(protocol: ProtocolContent): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([serializeProtocol(protocol)], { type: 'application/json' }));
  // The browser replaces the characters that a file name cannot hold.
  link.download = `${protocol.title} v${protocol.version}.json`;
  link.click();
  URL.revokeObjectURL(link.href);
}
