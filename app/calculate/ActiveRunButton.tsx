import { type NavigationProp, useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { useRunsWhileFocused } from '@/hooks/useRuns';
import { findActiveRun } from '@/lib/run/run';

import type { TabRoutes } from '../navigation/routes';

/** Shows the current step of the run in progress on the first screen, and returns to it in one tap. */
export function ActiveRunButton() {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const run = findActiveRun(useRunsWhileFocused());
  if (!run) return null;
  return (
    <Button
      label={`Continue step ${run.currentStep + 1}`}
      accessibilityHint={`Returns to ${run.protocol.title}`}
      variant="inverted"
      size="small"
      maxScale={1.3}
      onPress={() => navigation.navigate('Protocols', { screen: 'run', initial: false, pop: true })}
    />
  );
}
