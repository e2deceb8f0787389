import { YStack } from '../../components/index.js';

/**
 * The outlined panel that holds a thread on a tablet.
 *
 * @param {import('@tamagui/core').ViewProps} props
 * @returns {import('react').ReactNode}
 */
export function ThreadFrame(props) {
  return (
    <YStack
      flex={1}
      marginVertical="$lg"
      overflow="hidden"
      borderRadius="$large"
      borderWidth={1}
      borderColor="$divider"
      {...props}
    />
  );
}
