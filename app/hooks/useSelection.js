import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';

/**
 * Subscribes to `selector(getSource())`, and re-renders only when that value changes. Plain objects and arrays are
 * compared deeply. Without a selector, or while the source is undefined, it returns the source.
 *
 * @template Source, Selection
 * @param {(listener: () => void) => () => void} subscribe
 * @param {() => Source | undefined} getSource
 * @param {(source: Source) => Selection} [selector]
 * @returns {Selection | undefined}
 */
export function useSelection(subscribe, getSource, selector) {
  const cacheRef = useRef({});

  return useSyncExternalStore(subscribe, () => {
    const source = getSource();
    if (!selector || source === undefined) {
      return source;
    }
    const cache = cacheRef.current;
    if (cache.source !== source || cache.selector !== selector) {
      const selection = selector(source);
      const isUnchanged = replaceEqualDeep(cache.selection, selection) === cache.selection;
      cacheRef.current = { source, selector, selection: isUnchanged ? cache.selection : selection };
    }
    return cacheRef.current.selection;
  });
}
