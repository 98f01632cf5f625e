import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import type { Services } from '@/services';
import type { Stores } from '@/stores/createStores';
import { loadStartupCollections, startStores, synchronizeCollections } from '@/stores/lifecycle';

const FONT_SOURCES = { Inter_400Regular, Inter_600SemiBold, Poppins_600SemiBold, ...Ionicons.font };

/** Returns whether the first screen can render. The large collections start loading only after it has. */
export function useStartup(stores: Stores, services: Services, onReady?: (stores: Stores) => void): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [areCollectionsLoaded, setAreCollectionsLoaded] = useState(false);
  const isReady = areCollectionsLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadStartupCollections(stores).then(() => setAreCollectionsLoaded(true));
    return startStores(stores, services);
  }, [stores, services]);

  useEffect(() => {
    if (!isReady) return;
    onReady?.(stores);
    void synchronizeCollections(stores);
  }, [isReady, stores, onReady]);

  return isReady;
}
