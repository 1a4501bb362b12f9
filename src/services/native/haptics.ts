import * as Haptics from 'expo-haptics';

import type { HapticKind, HapticsService } from '../types';

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics: HapticsService = {
  // A device without a vibration motor rejects, which needs no handling.
  playHaptic: (kind) => void EFFECTS[kind]().catch(() => undefined),
};
