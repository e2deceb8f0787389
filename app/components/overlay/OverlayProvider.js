import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmationDialog } from './ConfirmationDialog.js';
import { createOverlayStore, OverlayStoreContext, useOverlayStore } from './overlayStore.js';
import { Toast } from './Toast.js';

function Layer({ isCovered, children }) {
  return (
    <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function LayerStack({ children }) {
  const layers = Object.entries(useOverlayStore((state) => state.layers));
  return (
    <>
      <Layer isCovered={layers.length > 0}>{children}</Layer>
      {layers.map(([id, element], index) => (
        <Layer key={id} isCovered={index < layers.length - 1}>
          {element}
        </Layer>
      ))}
    </>
  );
}

/**
 * Draws sheets, dialogs and toasts above `children`. They are views rather than native modals, because iOS refuses to
 * present a dialog, picker or share sheet while another modal is opening or closing.
 *
 * @param {{ children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function OverlayProvider({ children }) {
  const [store] = useState(createOverlayStore);

  return (
    <OverlayStoreContext value={store}>
      <LayerStack>{children}</LayerStack>
      <ConfirmationDialog />
      <Toast />
    </OverlayStoreContext>
  );
}
