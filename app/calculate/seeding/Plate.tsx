import Svg, { Path } from 'react-native-svg';

import { getPlateCapacity, type PlateFormat } from '@/lib/calculators/seeding/plateFormats';
import { colors } from '@/lib/theme';

/** The footprint of a microplate in millimetres, drawn at one point each. */
const PLATE_WIDTH = 128;
const PLATE_HEIGHT = 86;
const WELL_GRID_WIDTH = 110;
const WELL_RADIUS_RATIO = 0.41;
/** A rounded rectangle whose corner at well A1 is cut off. */
const OUTLINE_PATH = 'M9 1H121Q127 1 127 7V79Q127 85 121 85H7Q1 85 1 79V9Z';

/** Returns one circle for each well, row by row. They are joined into paths, since 384 elements render slowly. */
function buildWellPaths(format: PlateFormat): string[] {
  const { rowCount, columnCount } = format;
  const pitch = WELL_GRID_WIDTH / columnCount;
  const radius = pitch * WELL_RADIUS_RATIO;
  const arc = `a${radius} ${radius} 0 1 0`;
  return Array.from({ length: getPlateCapacity(format) }, (_, index) => {
    const x = PLATE_WIDTH / 2 + ((index % columnCount) - (columnCount - 1) / 2) * pitch;
    const y = PLATE_HEIGHT / 2 + (Math.floor(index / columnCount) - (rowCount - 1) / 2) * pitch;
    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  });
}

/** A plate whose first `usedWellCount` wells are filled. Requires `usedWellCount` ≥ 1. */
export function Plate({ format, usedWellCount }: { format: PlateFormat; usedWellCount: number }) {
  const wellPaths = buildWellPaths(format);
  return (
    <Svg aria-hidden width={PLATE_WIDTH} height={PLATE_HEIGHT}>
      <Path
        d={OUTLINE_PATH}
        fill={colors.background}
        stroke={colors.textMuted}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d={wellPaths.join('')}
        fill="none"
        stroke={colors.textMuted}
        strokeOpacity={0.6}
        strokeWidth={0.6}
      />
      <Path d={wellPaths.slice(0, usedWellCount).join('')} fill={colors.pink} />
    </Svg>
  );
}
