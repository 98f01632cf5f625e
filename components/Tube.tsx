import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '@/lib/theme';

const TIP_PATH = 'V30L15.6 52.2Q13 56.4 10.4 52.2L3 30Z';

interface TubeProps {
  /** From 0, almost clear, to 1, the colour of the stock. */
  strength: number;
  height?: number;
}

/** A microcentrifuge tube whose liquid fades as it is diluted. */
export function Tube({ strength, height = 46 }: TubeProps) {
  return (
    <Svg aria-hidden width={(height * 26) / 56} height={height} viewBox="0 0 26 56">
      <Path d={`M3 18Q13 24 23 18${TIP_PATH}`} fill={colors.liquid} fillOpacity={0.18 + 0.82 * strength} />
      <Path
        d={`M3 5H23${TIP_PATH}`}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Rect x={0.5} y={0.5} width={25} height={5.5} rx={2} fill={colors.textMuted} />
    </Svg>
  );
}
