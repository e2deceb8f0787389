import { useEffect, useId, useLayoutEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../theme/tokens.js';
import { useColors } from '../../theme/useColors.js';
import { ErrorBoundary } from '../ErrorBoundary.js';
import { useOverlayStore } from './overlayStore.js';

/** Subscribes once, because Android calls the most recent listener first and that must be the top layer's. */
function useAndroidBackButton(onPress) {
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPressRef.current();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** A layer renders outside the screens' error boundary, so its error is thrown again from the calling screen. */
function useErrorPropagation() {
  const [error, setError] = useState(null);
  if (error) {
    throw error;
  }
  return setError;
}

/**
 * While mounted, renders `children` as a modal layer above a scrim. `children` see the app's providers, but no context
 * from the calling screen.
 *
 * @param {{ label: string, role?: 'dialog' | 'alertdialog', onClose: () => void,
 *   children: import('react').ReactNode }} props
 * @returns {null}
 */
export function Overlay({ label, role = 'dialog', onClose, children }) {
  const id = useId();
  const colors = useColors();
  const setLayer = useOverlayStore((state) => state.setLayer);
  const removeLayer = useOverlayStore((state) => state.removeLayer);
  const propagateError = useErrorPropagation();
  useAndroidBackButton(onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id, removeLayer]);

  useLayoutEffect(() => {
    setLayer(
      id,
      <View
        role={role}
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onClose}
        style={{ flex: 1, overflow: 'hidden' }}
      >
        <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={{ flex: 1, backgroundColor: colors.scrim }} />
        </Animated.View>
        <ErrorBoundary onError={propagateError}>{children}</ErrorBoundary>
      </View>,
    );
  });

  return null;
}
