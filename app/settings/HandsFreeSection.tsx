import { Platform } from 'react-native';

import { Grid } from '@/components/Grid';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useViewport } from '@/hooks/useViewport';

interface HelpRow {
  icon: IconName;
  title: string;
  subtitle: string;
}

const IOS_ROWS: HelpRow[] = [
  {
    icon: 'mic-outline',
    title: '“Next step in Meniscus”',
    subtitle: 'Say it to Siri to move on and hear the step, even while locked.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Lock screen',
    subtitle: 'Shows your step and timers. Unlock to use Next and Back.',
  },
  {
    icon: 'volume-mute-outline',
    title: 'Silent mode mutes timers',
    subtitle: 'Turn it off to hear them while Meniscus is not on screen.',
  },
];

const ANDROID_ROWS: HelpRow[] = [
  {
    icon: 'mic-outline',
    title: '“Open next step in Meniscus”',
    subtitle: 'Say it to your assistant to move on and hear the step. Not every assistant can do this.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Lock screen',
    subtitle: 'Allow notifications to see your step and timers there, with Next and Back.',
  },
];

export function HandsFreeSection() {
  const { isWide } = useViewport();
  return (
    <>
      <SectionLabel>Hands-free</SectionLabel>
      <Grid columnCount={isWide ? 2 : 1}>
        {(Platform.OS === 'android' ? ANDROID_ROWS : IOS_ROWS).map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </Grid>
    </>
  );
}
