import { TabScreen } from '@/components/TabScreen';

export function ProtocolsScreen() {
  return (
    <TabScreen overline="Meniscus" title="Protocols">
      {null}
    </TabScreen>
  );
}
