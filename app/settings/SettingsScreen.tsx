import { TabScreen } from '@/components/TabScreen';

export function SettingsScreen() {
  return (
    <TabScreen overline="Meniscus" title="Settings">
      {null}
    </TabScreen>
  );
}
