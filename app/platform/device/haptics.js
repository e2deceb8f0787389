import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// Confirm and Reject throw on an earlier Android.
const MIN_RESULT_EFFECT_API_LEVEL = 30;

function playAndroidResult(effect) {
  return performAndroidHapticsAsync(
    Platform.Version >= MIN_RESULT_EFFECT_API_LEVEL ? effect : AndroidHaptics.Long_Press,
  );
}

// On Android, the iOS functions drive the vibrator directly and ignore the system's touch feedback setting.
/** @type {import('../types.js').Platform['haptics']} */
export const haptics = Platform.select({
  ios: {
    playSelection: selectionAsync,
    playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
    playWarning: () => notificationAsync(NotificationFeedbackType.Warning),
  },
  android: {
    playSelection: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
    playSuccess: () => playAndroidResult(AndroidHaptics.Confirm),
    playWarning: () => playAndroidResult(AndroidHaptics.Reject),
  },
});
