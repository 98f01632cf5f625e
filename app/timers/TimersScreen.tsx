import { TabScreen } from '@/components/TabScreen';

export function TimersScreen() {
  return (
    <TabScreen overline="Meniscus" title="Timers">
      {null}
    </TabScreen>
  );
}
