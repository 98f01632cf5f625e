import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ProtocolContent } from '@/lib/protocol/protocol';

export type ProtocolsRoutes = {
  protocols: undefined;
  scanner: undefined;
  preview: { protocol: ProtocolContent };
  detail: { protocolId: string };
  /** Shows the active run. */
  run: undefined;
  summary: { runId: string };
};

export type ProtocolsScreenProps<Name extends keyof ProtocolsRoutes> = NativeStackScreenProps<
  ProtocolsRoutes,
  Name
>;
