import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/types';

/** A phone without a vibration motor rejects the call, which needs no report. */
function ignoreFailure(): void {}

export const haptics: Haptics = {
  playTick: () => void selectionAsync().catch(ignoreFailure),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure),
};
