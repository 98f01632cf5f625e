import './global.css';

import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/overlay/ToastHost';
import { ViewportProvider } from '@/components/ViewportProvider';
import { ServicesContext } from '@/hooks/useServices';
import { useStartup } from '@/hooks/useStartup';
import { StoresContext } from '@/hooks/useStores';
import type { Services } from '@/services';
import { createStores } from '@/stores/createStores';

import { RootNavigator } from './navigation/RootNavigator';

interface AppProps {
  services: Services;
  /** Called once the first screen has rendered. */
  onReady?(): void;
}

export function App({ services, onReady }: AppProps) {
  const [stores] = useState(() => createStores(services));
  const isReady = useStartup(stores, services, onReady);
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ViewportProvider>
              <StatusBar style="light" />
              {isReady && (
                <>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </>
              )}
            </ViewportProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}
