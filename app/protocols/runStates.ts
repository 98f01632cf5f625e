import type { IconName } from '@/components/Icon';
import type { Run } from '@/lib/run/run';
import type { ColorToken } from '@/lib/theme';

export const RUN_STATES: Record<Run['state'], { label: string; icon: IconName; color: ColorToken }> = {
  active: { label: 'In progress', icon: 'play', color: 'accent' },
  finished: { label: 'Finished', icon: 'checkmark-circle', color: 'success' },
  abandoned: { label: 'Abandoned', icon: 'stop-circle', color: 'warning' },
};
