import { type CellCount, cellCountSchema } from '@/lib/calculators/cellCount/cellCount';

import { type Collection, persistCollection } from '../persistence/persistCollection';
import type { StoreContext } from '../storeContext';

export type CellCountStore = Collection<CellCount>;

export function createCellCountStore(context: StoreContext): CellCountStore {
  return persistCollection(
    { name: 'cellCounts', label: 'cell counts', schema: cellCountSchema, getId: ({ id }) => id },
    context,
  );
}
