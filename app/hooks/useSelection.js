import { NavigationContext } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useContext, useRef, useSyncExternalStore } from 'react';

function selectValue(source, selector, previousSelection) {
  if (!selector || source === undefined) {
    return source;
  }
  const selection = selector(source);
  return replaceEqualDeep(previousSelection, selection) === previousSelection ? previousSelection : selection;
}

/**
 * Subscribes to `selector(getSource())`, and re-renders only when that value changes. Plain objects and arrays are
 * compared deeply. Without a selector, or while the source is undefined, it returns the source.
 *
 * An unfocused screen keeps its last value until it is focused again, so a keystroke costs nothing in the screens
 * under the current one.
 *
 * @template Source, Selection
 * @param {(listener: () => void) => () => void} subscribe
 * @param {() => Source | undefined} getSource
 * @param {(source: Source) => Selection} [selector]
 * @returns {Selection | undefined}
 */
export function useSelection(subscribe, getSource, selector) {
  const navigation = useContext(NavigationContext);
  const cacheRef = useRef(null);
  const subscribeWithFocus = useCallback(
    (listener) => {
      const unsubscribeFunctions = [subscribe(listener), navigation?.addListener('focus', listener)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe?.());
    },
    [subscribe, navigation],
  );

  return useSyncExternalStore(subscribeWithFocus, () => {
    const cache = cacheRef.current;
    if (cache && navigation?.isFocused() === false) {
      return cache.selection;
    }
    const source = getSource();
    if (!cache || cache.source !== source || cache.selector !== selector) {
      cacheRef.current = { source, selector, selection: selectValue(source, selector, cache?.selection) };
    }
    return cacheRef.current.selection;
  });
}
