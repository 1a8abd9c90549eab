import * as Haptics from 'expo-haptics';
import type { HapticEffect } from '../types';
import { logFailure } from './logFailure';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: HapticEffect): void {
  logFailure('playHaptic', EFFECTS[effect]());
}
