import { useLayout } from '../theme/useLayout.js';
import { XStack, YStack } from './Stacks.js';
import { Text } from './Text.js';

/**
 * A titled part of a screen.
 *
 * @param {import('@tamagui/core').ViewProps & { title: string, description?: string,
 *   accessory?: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function Section({ title, description, accessory, children, ...props }) {
  const { isLargeText } = useLayout();
  return (
    <YStack gap="$md" {...props}>
      <XStack flexWrap="wrap" alignItems="center" gap="$sm" paddingTop="$xs">
        <YStack flexGrow={1} flexBasis={isLargeText ? '100%' : 0} gap={2}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {Boolean(description) && <Text variant="secondary">{description}</Text>}
        </YStack>
        {accessory}
      </XStack>
      {children}
    </YStack>
  );
}
