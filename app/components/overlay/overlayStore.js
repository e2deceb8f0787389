import { createContext, useContext, useEffect } from 'react';
import { createStore, useStore } from 'zustand';

/**
 * @typedef {{ title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean }}
 *   ConfirmationRequest
 */

export const OverlayStoreContext = createContext(null);

/**
 * Holds what is drawn above the navigator: sheets by id, one confirmation and one toast.
 *
 * @returns {import('zustand').StoreApi<object>}
 */
export function createOverlayStore() {
  return createStore((set, get) => ({
    layers: {},
    confirmation: null,
    toast: null,
    setLayer: (id, element) => set({ layers: { ...get().layers, [id]: element } }),
    removeLayer(id) {
      const { [id]: removedLayer, ...layers } = get().layers;
      set({ layers });
    },
    requestConfirmation(request) {
      get().confirmation?.resolve(false);
      return new Promise((resolve) => set({ confirmation: { ...request, resolve }, toast: null }));
    },
    resolveConfirmation(isConfirmed) {
      get().confirmation?.resolve(isConfirmed);
      set({ confirmation: null });
    },
    showToast: (message, { tone = 'primary' } = {}) => set({ toast: { message, tone } }),
    hideToast: () => set({ toast: null }),
  }));
}

/**
 * @template T
 * @param {(state: object) => T} selector
 * @returns {T}
 */
export function useOverlayStore(selector) {
  return useStore(useContext(OverlayStoreContext), selector);
}

/**
 * @returns {(request: ConfirmationRequest) => Promise<boolean>} Shows a dialog and resolves to the user's answer.
 */
export function useConfirm() {
  return useOverlayStore((state) => state.requestConfirmation);
}

/**
 * @returns {(message: string, options?: { tone?: 'primary' | 'error' | 'info' }) => void}
 */
export function useToast() {
  return useOverlayStore((state) => state.showToast);
}

/**
 * Cancels the pending confirmation and hides the toast when the calling component unmounts.
 */
export function useDismissalOnUnmount() {
  const store = useContext(OverlayStoreContext);
  useEffect(() => {
    return () => {
      store.getState().resolveConfirmation(false);
      store.getState().hideToast();
    };
  }, [store]);
}
