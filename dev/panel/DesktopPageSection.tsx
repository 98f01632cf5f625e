import { Linking } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

import { PanelSection } from './PanelSection';

/** `npm run stage:desktop` copies the page into dev/public/. */
const DESKTOP_PAGE_PATH = '/desktop/index.html';

export function DesktopPageSection() {
  return (
    <PanelSection title="Desktop page">
      <Text variant="caption" color="textMuted">
        Turns protocol text into a code, and a run file into a notebook entry.
      </Text>
      <Button
        label="Open the desktop page"
        variant="secondary"
        size="small"
        trailingIcon="open-outline"
        onPress={() => Linking.openURL(DESKTOP_PAGE_PATH)}
      />
    </PanelSection>
  );
}
