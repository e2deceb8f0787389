import { Children, Fragment } from 'react';
import { useColors } from '../theme/useColors.js';
import { Divider, YStack } from './Stacks.js';
import { Touchable } from './Touchable.js';

/**
 * A raised surface. With `onPress`, the whole card is a button.
 *
 * @param {Parameters<typeof Touchable>[0] & { isSelected?: boolean }} props
 * @returns {import('react').ReactNode}
 */
export function Card({ isSelected = false, ...props }) {
  const colors = useColors();
  const Container = props.onPress ? Touchable : YStack;
  const boxShadow = isSelected ? `0 0 0 2px ${colors.primary}` : `0 1px 4px ${colors.shadow}`;

  return <Container padding="$lg" borderRadius="$large" backgroundColor="$card" style={{ boxShadow }} {...props} />;
}

/**
 * A card of rows with dividers between them.
 *
 * @param {Parameters<typeof Card>[0]} props
 * @returns {import('react').ReactNode}
 */
export function ListCard({ children, ...props }) {
  return (
    <Card paddingVertical="$xs" {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
