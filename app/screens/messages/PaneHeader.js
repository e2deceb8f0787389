import { Text, XStack, YStack } from '../../components/index.js';

/**
 * The title bar of one column in a wide layout. `children` go on its right.
 *
 * @param {{ title: string, subtitle?: string, children?: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function PaneHeader({ title, subtitle, children }) {
  return (
    <XStack
      alignItems="center"
      gap="$sm"
      minHeight={61}
      paddingHorizontal="$lg"
      paddingVertical="$sm"
      borderBottomWidth={1}
      borderColor="$divider"
      backgroundColor="$card"
    >
      <YStack flex={1}>
        <Text variant="strong" role="heading" aria-level={2}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </YStack>
      {children}
    </XStack>
  );
}
