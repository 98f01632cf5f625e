import { clsx } from 'clsx';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { App } from '@/app/App';
import { Text } from '@/components/Text';
import { ServicesContext } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import type { Stores } from '@/stores/createStores';

import type { BrowserServices } from '../services/createBrowserServices';
import { DevPanel } from './DevPanel';

const PANEL_BREAKPOINT = 1100;

/** Shows the app alone, or in a wide window at phone size beside the dev panel. */
export function DevShell({ services }: { services: BrowserServices }) {
  const hasPanel = useWindowDimensions().width >= PANEL_BREAKPOINT;
  const [stores, setStores] = useState<Stores | null>(null);
  // Each mount of `App` creates new stores and loads them from storage, as a launch does.
  const [isAppOpen, setIsAppOpen] = useState(true);
  if (!hasPanel && !isAppOpen) setIsAppOpen(true);
  return (
    <View
      className={clsx('flex-1 flex-row', hasPanel && 'items-center justify-center gap-10 bg-tabBar py-3')}
    >
      <View
        className={
          hasPanel
            ? 'h-full max-h-[846px] w-[392px] overflow-hidden rounded-[28px] border border-border'
            : 'flex-1'
        }
      >
        {isAppOpen ? (
          <App services={services} onReady={setStores} />
        ) : (
          <View className="flex-1 items-center justify-center gap-1 bg-background">
            <Text variant="title">Meniscus is not running</Text>
            <Text color="textMuted">The lock screen and voice still work.</Text>
          </View>
        )}
      </View>
      {hasPanel && (
        <View className="h-full max-h-[846px] w-[640px]">
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              {stores && (
                <DevPanel services={services} isAppOpen={isAppOpen} onAppOpenChange={setIsAppOpen} />
              )}
            </StoresContext>
          </ServicesContext>
        </View>
      )}
    </View>
  );
}
