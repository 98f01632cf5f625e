import { createContext, type ReactNode, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useBackButton } from '@/hooks/useBackButton';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import { TapDebounceHost, useTapDebounce } from './TapDebounce';

type OverlayStore = StoreApi<{ overlays: ReadonlyMap<string, OverlayProps> }>;

interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

const OverlayContext = createContext<OverlayStore | null>(null);

/**
 * Shows `children` over the whole app while mounted. They render inside `OverlayHost`, so they see the app's
 * contexts but not those of the screen, such as its navigation or form.
 */
export function Overlay(props: OverlayProps) {
  const store = useRequiredContext(OverlayContext, 'OverlayContext');
  const overlayId = useId();
  useBackButton(props.onClose);
  useTapDebounce();
  // `KeyboardAvoidingView` ignores a keyboard that is already open. iOS reports a suppressed one with a height of 0.
  useLayoutEffect(() => {
    if (Keyboard.isVisible() && Keyboard.metrics()?.height) Keyboard.dismiss();
  }, []);
  useLayoutEffect(() => {
    store.setState(({ overlays }) => ({ overlays: new Map(overlays).set(overlayId, props) }));
  }, [store, overlayId, props]);
  useLayoutEffect(
    () => () =>
      store.setState(({ overlays }) => ({
        overlays: new Map([...overlays].filter(([id]) => id !== overlayId)),
      })),
    [store, overlayId],
  );
  return null;
}

/** Renders overlays in the app's own view tree. Unlike a native modal, this keeps toasts and timer banners on top. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [store] = useState<OverlayStore>(() => createStore(() => ({ overlays: new Map() })));
  const overlays = [...useStore(store, (state) => state.overlays)];
  return (
    <OverlayContext value={store}>
      <TapDebounceHost>
        <View aria-hidden={overlays.length > 0} collapsable={false} className="flex-1">
          {children}
        </View>
        {overlays.map(([overlayId, { label, onClose, children: content }], index) => (
          <View
            key={overlayId}
            role="dialog"
            aria-modal
            aria-label={label}
            aria-hidden={index < overlays.length - 1}
            onAccessibilityEscape={onClose}
            className="absolute inset-0 bg-background/75"
          >
            <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
              <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
              {content}
            </KeyboardAvoidingView>
          </View>
        ))}
      </TapDebounceHost>
    </OverlayContext>
  );
}
