import { createContext, useContext, useEffect, useRef } from 'react';

/** Holds the enclosing screen's function that scrolls to a view. */
export const ScrollToViewContext = createContext(null);

/**
 * Scrolls the enclosing screen to a view whenever `request` changes to a truthy value.
 *
 * @param {unknown} request
 * @returns {import('react').RefObject<import('react-native').View>} The ref to give that view.
 */
export function useScrollIntoView(request) {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef(null);
  useEffect(() => {
    if (request) {
      requestAnimationFrame(() => viewRef.current && scrollToView?.(viewRef.current));
    }
  }, [request, scrollToView]);
  return viewRef;
}
