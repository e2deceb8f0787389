import { Children } from 'react';
import { SPACE } from '../theme/tokens.js';
import { useLayout } from '../theme/useLayout.js';
import { XStack, YStack } from './Stacks.js';

/**
 * Shows `left` beside `right` from 768 pt, and above it on a phone.
 *
 * @param {{ left: import('react').ReactNode, right: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function TwoColumns({ left, right }) {
  const { isWide } = useLayout();
  const columnProps = { gap: '$lg', ...(isWide && { flexGrow: 1, flexBasis: 0 }) };
  return (
    <YStack flexDirection={isWide ? 'row' : 'column'} gap={isWide ? '$xl' : '$lg'}>
      <YStack {...columnProps}>{left}</YStack>
      <YStack {...columnProps}>{right}</YStack>
    </YStack>
  );
}

/**
 * Lays `children` out in equal columns, or in one column at a large text size. A child with `flexGrow={1}` takes the
 * height of its row.
 *
 * @param {{ columnCount?: number, children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function Grid({ columnCount = 2, children }) {
  const { isLargeText } = useLayout();
  const cellWidth = `${100 / (isLargeText ? 1 : columnCount)}%`;
  return (
    <XStack flexWrap="wrap" margin={-SPACE.md / 2}>
      {Children.toArray(children).map((child) => (
        <YStack key={child.key} width={cellWidth} padding={SPACE.md / 2}>
          {child}
        </YStack>
      ))}
    </XStack>
  );
}
