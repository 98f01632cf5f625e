import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { StackScreen } from '@/components/StackScreen';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { useHiddenTabBar } from '@/hooks/useTabBar';
import { createScanSession } from '@/stores/runs/createScanSession';

import type { ProtocolsScreenProps } from '../routes';
import { CameraError } from './CameraError';
import { ScanStatus } from './ScanStatus';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen({ navigation }: ProtocolsScreenProps<'scanner'>) {
  const services = useServices();
  const { settings, toasts } = useStores();
  const [session] = useState(() => createScanSession({ services, settings, toasts }));
  const { progress, protocol } = useStore(session);
  const { status, reportFailure, retryCamera } = useCameraAccess();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  useHiddenTabBar();
  useKeepAwake();

  useEffect(() => {
    if (protocol) navigation.replace('preview', { protocol });
  }, [navigation, protocol]);

  const { CameraPreview } = services.scanner;
  return (
    <StackScreen title="Scanner">
      <View className="flex-1 gap-3 px-4 pt-2" style={{ paddingBottom: Math.max(insets.bottom, 16) }}>
        {status === 'denied' || status === 'unavailable' ? (
          <CameraError status={status} onRetry={retryCamera} />
        ) : (
          <>
            <Viewfinder>
              {status === 'granted' && isFocused && (
                <CameraPreview onCode={session.receiveCode} onError={reportFailure} />
              )}
            </Viewfinder>
            <ScanStatus progress={progress} />
          </>
        )}
      </View>
    </StackScreen>
  );
}
