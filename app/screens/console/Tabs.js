import { Text, Touchable, XStack } from '../../components/index.js';

/**
 * @param {import('@tamagui/core').ViewProps & { tabs: { name: string, label: string,
 *   badge?: import('react').ReactNode }[], selectedName: string, testIdPrefix: string, onSelect: (name: string) => void }} props
 * @returns {import('react').ReactNode}
 */
export function Tabs({ tabs, selectedName, testIdPrefix, onSelect, ...props }) {
  return (
    <XStack role="tablist" borderBottomWidth={1} borderColor="$divider" {...props}>
      {tabs.map(({ name, label, badge }) => (
        <Touchable
          key={name}
          testID={`${testIdPrefix}-${name}`}
          role="tab"
          aria-selected={name === selectedName}
          flexGrow={1}
          flexBasis={0}
          flexDirection="row"
          alignItems="center"
          justifyContent="center"
          gap="$sm"
          marginBottom={-1}
          borderBottomWidth={2}
          borderColor={name === selectedName ? '$primary' : 'transparent'}
          onPress={() => onSelect(name)}
        >
          <Text variant="strong" color={name === selectedName ? '$primary' : '$secondaryText'}>
            {label}
          </Text>
          {badge}
        </Touchable>
      ))}
    </XStack>
  );
}
