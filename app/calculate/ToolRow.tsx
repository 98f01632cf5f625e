import { useStore } from 'zustand';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useStores } from '@/hooks/useStores';
import { useToolInputs } from '@/hooks/useToolInputs';
import { useViewport } from '@/hooks/useViewport';
import type { CellCount } from '@/lib/calculators/cellCount/cellCount';
import { summarizeCellCount } from '@/lib/calculators/cellCount/describeCellCount';
import { summarizeMasterMix } from '@/lib/calculators/masterMix/describeMasterMix';
import { summarizeSeeding } from '@/lib/calculators/seeding/describeSeeding';
import { summarizeSerialDilution } from '@/lib/calculators/serialDilution/describeSerialDilution';
import { summarizeSolution } from '@/lib/calculators/solution/describeSolution';
import type { Tool } from '@/lib/calculators/tools';
import type { FormInputs } from '@/lib/form/field';
import type { ColorToken } from '@/lib/theme';

interface ToolRowDefinition {
  tool: Tool;
  title: string;
  /** Shown while `summarizeResult` returns null. */
  purpose: string;
  icon: IconName;
  iconColor: ColorToken;
  summarizeResult(inputs: FormInputs, savedCounts: readonly CellCount[]): string | null;
}

export const TOOL_ROWS: readonly ToolRowDefinition[] = [
  {
    tool: 'serialDilution',
    title: 'Serial dilution',
    purpose: 'Tube by tube',
    icon: 'cellular-outline',
    iconColor: 'sky',
    summarizeResult: summarizeSerialDilution,
  },
  {
    tool: 'masterMix',
    title: 'Master mix',
    purpose: 'PCR and qPCR',
    icon: 'color-filter-outline',
    iconColor: 'violet',
    summarizeResult: summarizeMasterMix,
  },
  {
    tool: 'solution',
    title: 'Make solution',
    purpose: 'How much to weigh',
    icon: 'flask-outline',
    iconColor: 'warning',
    summarizeResult: summarizeSolution,
  },
  {
    tool: 'cellCount',
    title: 'Cell count',
    purpose: 'Cells/mL and viability',
    icon: 'grid-outline',
    iconColor: 'success',
    summarizeResult: summarizeCellCount,
  },
  {
    tool: 'seeding',
    title: 'Cell seeding',
    purpose: 'Suspension and medium',
    icon: 'apps-outline',
    iconColor: 'pink',
    summarizeResult: summarizeSeeding,
  },
];

/** In two columns, a row is as tall as the Dilution card. */
const WIDE_ROW_STYLE = { minHeight: 116 };

export function ToolRow({ row, onPress }: { row: ToolRowDefinition; onPress(): void }) {
  const { isWide } = useViewport();
  const inputs = useToolInputs(row.tool);
  const savedCounts = useStore(useStores().cellCounts, (state) => state.records);
  return (
    <ListRow
      testID={`tool-${row.tool}`}
      icon={row.icon}
      iconColor={row.iconColor}
      title={row.title}
      subtitle={row.summarizeResult(inputs, savedCounts) ?? row.purpose}
      style={isWide && WIDE_ROW_STYLE}
      onPress={onPress}
    />
  );
}
