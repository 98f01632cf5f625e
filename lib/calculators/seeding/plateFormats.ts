import type { Unit } from '@/lib/quantity/units';

export interface PlateFormat {
  rowCount: number;
  columnCount: number;
  wellAreaCm2: string;
  volumePerWell: readonly [amount: string, unit: Unit];
}

/** The standard plates, by well count. */
export const PLATE_FORMATS: Readonly<Partial<Record<string, PlateFormat>>> = {
  6: { rowCount: 2, columnCount: 3, wellAreaCm2: '9.5', volumePerWell: ['2', 'mL'] },
  12: { rowCount: 3, columnCount: 4, wellAreaCm2: '3.8', volumePerWell: ['1', 'mL'] },
  24: { rowCount: 4, columnCount: 6, wellAreaCm2: '1.9', volumePerWell: ['500', 'µL'] },
  48: { rowCount: 6, columnCount: 8, wellAreaCm2: '0.95', volumePerWell: ['250', 'µL'] },
  96: { rowCount: 8, columnCount: 12, wellAreaCm2: '0.32', volumePerWell: ['100', 'µL'] },
  384: { rowCount: 16, columnCount: 24, wellAreaCm2: '0.056', volumePerWell: ['40', 'µL'] },
};

export function getPlateCapacity({ rowCount, columnCount }: PlateFormat): number {
  return rowCount * columnCount;
}
