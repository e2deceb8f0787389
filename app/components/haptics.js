import { selectionAsync } from 'expo-haptics';

/** Plays the selection haptic. A device without a haptic engine rejects the call, which is not an error here. */
export function playSelectionHaptic() {
  selectionAsync().catch(() => {});
}
