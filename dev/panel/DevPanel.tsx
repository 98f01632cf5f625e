import { ScrollView, View } from 'react-native';

import { Text } from '@/components/Text';

import { DesktopPageSection } from './DesktopPageSection';
import { type AppProcessProps, LockScreenSection } from './LockScreenSection';
import { NotificationsSection } from './NotificationsSection';
import type { SectionProps } from './PanelSection';
import { SampleDataSection } from './SampleDataSection';

export function DevPanel({ services, isAppOpen, onAppOpenChange }: SectionProps & AppProcessProps) {
  return (
    <ScrollView role="complementary" aria-label="Dev panel" contentContainerClassName="gap-3 py-2">
      <View>
        <Text variant="title">Dev panel</Text>
        <Text color="textMuted">Stands in for the parts of a phone that a browser lacks.</Text>
      </View>
      <View className="flex-row gap-4">
        <View className="flex-[5] gap-3">
          {isAppOpen && <SampleDataSection services={services} />}
          <DesktopPageSection />
        </View>
        <View className="flex-[6] gap-3">
          <LockScreenSection services={services} isAppOpen={isAppOpen} onAppOpenChange={onAppOpenChange} />
          <NotificationsSection services={services} />
        </View>
      </View>
    </ScrollView>
  );
}
