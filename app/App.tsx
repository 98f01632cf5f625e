import './global.css';

import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/overlay/ToastHost';
import { AlarmBannerHost } from '@/components/timers/AlarmBanner';
import { ViewportProvider } from '@/components/ViewportProvider';
import { ServicesContext } from '@/hooks/useServices';
import { useStartup } from '@/hooks/useStartup';
import { StoresContext } from '@/hooks/useStores';
import type { Services } from '@/services';
import { createStores, type Stores } from '@/stores/createStores';

import { RootNavigator } from './navigation/RootNavigator';

interface AppProps {
  services: Services;
  /** Called once the first screen has rendered. */
  onReady?(stores: Stores): void;
}

export function App({ services, onReady }: AppProps) {
  const [stores] = useState(() => createStores(services));
  const isReady = useStartup(stores, services, onReady);
  const resetCount = useStore(stores.session, (state) => state.resetCount);
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ViewportProvider>
              <StatusBar style="light" />
              {isReady && (
                <>
                  <ErrorBoundary key={resetCount}>
                    <RootNavigator />
                  </ErrorBoundary>
                  <AlarmBannerHost>
                    <ToastHost />
                  </AlarmBannerHost>
                </>
              )}
            </ViewportProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}
