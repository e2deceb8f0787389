import { XStack, YStack } from '../Stacks.js';
import { Text } from '../Text.js';
import { CaseField } from './CaseField.js';

/**
 * One row of a group: its title, then `children`, then an input for each of `cells`.
 *
 * @param {{ form: import('./useCaseField.js').CaseForm, title: string,
 *   cells: { fieldKey: string, nextFieldKey?: string, blankCell?: import('@sorotta/domain/fields/types.js').ResolvedField }[],
 *   accessory?: import('react').ReactNode, children?: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function GroupRow({ form, title, cells, accessory, children }) {
  return (
    <YStack borderRadius="$input" borderWidth={1} borderColor="$divider" overflow="hidden">
      <XStack alignItems="center" minHeight="$target" paddingLeft="$md" backgroundColor="$neutralTint">
        <Text variant="label" role="heading" aria-level={3} flex={1}>
          {title}
        </Text>
        {accessory}
      </XStack>
      <YStack gap="$lg" padding="$md">
        {children}
        {cells.map(({ fieldKey, nextFieldKey, blankCell }) => (
          <CaseField key={fieldKey} form={form} fieldKey={fieldKey} nextFieldKey={nextFieldKey} blankCell={blankCell} />
        ))}
      </YStack>
    </YStack>
  );
}
