import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { FormContext } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { useTabBarClearance } from '@/hooks/useTabBar';
import { useViewport } from '@/hooks/useViewport';
import type { FormStore } from '@/stores/form/formStore';

import { IconButton } from '../IconButton';
import { StackScreen } from '../StackScreen';
import { FormScrollView } from './FormScrollView';
import { KeypadDock } from './KeypadDock';
import { TrackedScrollView } from './TrackedScrollView';

interface CalculatorScreenProps {
  title: string;
  form: FormStore;
  modeControl?: ReactNode;
  /** Stays in view while the user types. */
  result: ReactNode;
  /** A long result, such as a table. It follows the fields on a phone, and `result` on a wide screen. */
  details?: ReactNode;
  /** Further fields, which follow `details` on a phone. With these, closing the keypad keeps the scroll offset. */
  footer?: ReactNode;
  /** The fields. */
  children: ReactNode;
}

/** The frame of a tool: Reset, the result above the fields (beside them on a wide screen), and the keypad. */
export function CalculatorScreen({
  title,
  form,
  modeControl,
  result,
  details,
  footer,
  children,
}: CalculatorScreenProps) {
  const { toasts } = useStores();
  const { isWide } = useViewport();
  const paddingBottom = useTabBarClearance();
  const resetForm = () =>
    toasts.showToast({
      message: 'Inputs cleared',
      tone: 'info',
      action: { label: 'Undo', onPress: form.resetForm() },
    });
  return (
    <FormContext value={form}>
      <StackScreen
        title={title}
        actions={<IconButton icon="refresh-outline" label="Reset" onPress={resetForm} />}
      >
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <View className="flex-1 flex-row">
            <FormScrollView
              header={modeControl}
              pinned={!isWide && result}
              scrollsToTopOnClose={!isWide && !footer}
            >
              {children}
              {!isWide && details && <View className="pt-1">{details}</View>}
              {footer}
            </FormScrollView>
            {isWide && (
              <TrackedScrollView>
                <View className="gap-2.5 pr-4 pt-2" style={{ paddingBottom }}>
                  {result}
                  {details}
                </View>
              </TrackedScrollView>
            )}
          </View>
        </KeyboardAvoidingView>
        <KeypadDock />
      </StackScreen>
    </FormContext>
  );
}
