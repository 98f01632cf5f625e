import * as Haptics from 'expo-haptics';

const EFFECTS = {
  tap: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  alarm: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof EFFECTS;

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}

export const deviceHaptics: HapticsService = {
  playEffect(effect) {
    EFFECTS[effect]().catch((error: unknown) => console.warn(`Haptic effect "${effect}" failed`, error));
  },
};
