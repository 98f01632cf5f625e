import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/form/FormScrollView';
import { KeypadDock } from '@/components/form/KeypadDock';
import { QuantityField } from '@/components/form/QuantityField';
import { Grid } from '@/components/Grid';
import { IconButton } from '@/components/IconButton';
import { StackScreen } from '@/components/StackScreen';
import { useCalculatorForm } from '@/hooks/useCalculatorForm';
import { FormContext } from '@/hooks/useForm';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useSummaryHeight } from '@/hooks/useResultLayout';
import { useHiddenTabBar } from '@/hooks/useTabBar';
import { useTextScale, useViewport } from '@/hooks/useViewport';
import { CELL_COUNT_FIELDS } from '@/lib/calculators/cellCount/cellCountForm';
import { typography } from '@/lib/theme';

import type { CalculateRoutes } from '../routes';
import { CountActions } from './CountActions';
import { CountPads } from './CountPads';
import { CountResult } from './CountResult';
import { NewCountButton } from './NewCountButton';
import { SavedCountsSheet } from './SavedCountsSheet';
import { SquareStrip } from './SquareStrip';

/** The header, and the margins around the result card. */
const HEADER_HEIGHT = 74;
/** The row of fields, without its labels. */
const FIELD_ROW_HEIGHT = 54;
const MAX_LABEL_SCALE = 1.6;
const MIN_PANEL_HEIGHT = 280;

/** Returns the height of the squares, pads and actions. It depends on no content, so Live and Dead never move. */
function usePanelHeight(): number {
  const insets = useSafeAreaInsets();
  const textScale = useTextScale();
  const labelLineCount = textScale > 1 ? 2 : 1;
  const labelHeight =
    labelLineCount * Math.ceil(typography.caption.lineHeight * Math.min(textScale, MAX_LABEL_SCALE));
  const formHeight = insets.top + HEADER_HEIGHT + useSummaryHeight() + FIELD_ROW_HEIGHT + labelHeight;
  return Math.max(MIN_PANEL_HEIGHT + insets.bottom, useViewport().height - formHeight);
}

export function CellCountScreen({ navigation }: NativeStackScreenProps<CalculateRoutes, 'cellCount'>) {
  const form = useCalculatorForm('cellCount', () => CELL_COUNT_FIELDS, { autoFocus: false });
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12);
  const height = usePanelHeight();
  useHiddenTabBar();
  useKeepAwake();
  return (
    <FormContext value={form}>
      <StackScreen
        title="Cell count"
        actions={
          <>
            <NewCountButton />
            <IconButton icon="time-outline" label="History" onPress={() => setIsHistoryOpen(true)} />
          </>
        }
      >
        <FormScrollView pinned={<CountResult />} hasTabBar={false}>
          <Grid columnCount={CELL_COUNT_FIELDS.length} gap={6}>
            {CELL_COUNT_FIELDS.map((field) => (
              <QuantityField key={field.name} field={field} isNarrow />
            ))}
          </Grid>
        </FormScrollView>
        {/* The keypad covers the panel instead of displacing it. */}
        <View className="justify-end" style={{ height }}>
          <View className="absolute inset-0 gap-2" style={{ paddingBottom }}>
            <SquareStrip />
            <CountPads />
            <CountActions onSeed={() => navigation.navigate('seeding')} />
          </View>
          <KeypadDock />
        </View>
      </StackScreen>
      {isHistoryOpen && <SavedCountsSheet onClose={() => setIsHistoryOpen(false)} />}
    </FormContext>
  );
}
