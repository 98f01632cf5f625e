import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/useServices';

/** Longer than the gap within a bounced tap, and shorter than a deliberate reaction to a new control. */
const SHIELD_DURATION_MS = 200;

interface BounceShieldProps {
  /** Measured from the bottom of the parent. Defaults to the parent's height. */
  height?: number;
  /** Mounted for as long as the shield is. */
  children?: ReactNode;
}

/** Absorbs touches on its parent briefly after mount, so that a bounced tap misses controls that have just appeared. */
export function BounceShield({ height, children }: BounceShieldProps) {
  const { clock } = useServices();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => clock.setTimeout(() => setIsActive(false), SHIELD_DURATION_MS), [clock]);
  if (!isActive) return null;
  return (
    <View collapsable={false} className="absolute inset-x-0 bottom-0" style={{ height: height ?? '100%' }}>
      {children}
    </View>
  );
}
