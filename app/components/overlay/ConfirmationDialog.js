import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SPACE } from '../../theme/tokens.js';
import { useLayout } from '../../theme/useLayout.js';
import { Button } from '../Button.js';
import { Divider, YStack } from '../Stacks.js';
import { Text } from '../Text.js';
import { Overlay } from './Overlay.js';
import { useOverlayStore } from './overlayStore.js';

/**
 * Shows the pending request of `useConfirm`.
 *
 * @returns {import('react').ReactNode}
 */
export function ConfirmationDialog() {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const confirmation = useOverlayStore((state) => state.confirmation);
  const resolveConfirmation = useOverlayStore((state) => state.resolveConfirmation);
  if (!confirmation) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel = t('cancel'), isDestructive } = confirmation;
  const padding = isLargeText ? SPACE.lg : SPACE.xl;

  // The key moves a new request to the top layer. The one that it replaces may be under the app lock.
  return (
    <Overlay key={title} role="alertdialog" label={title} onClose={() => resolveConfirmation(false)}>
      <YStack
        width={isLargeText ? '94%' : '88%'}
        maxWidth={400}
        maxHeight="84%"
        margin="auto"
        borderRadius="$sheet"
        backgroundColor="$card"
      >
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={{ gap: SPACE.sm, padding, paddingBottom: isLargeText ? SPACE.md : 0 }}
        >
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {Boolean(message) && <Text color="$secondaryText">{message}</Text>}
        </ScrollView>
        {isLargeText && <Divider />}
        <YStack gap="$sm" padding={padding} paddingTop="$lg">
          <Button
            testID="confirm-button"
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => resolveConfirmation(true)}
          />
          <Button label={cancelLabel} variant="outline" onPress={() => resolveConfirmation(false)} />
        </YStack>
      </YStack>
    </Overlay>
  );
}
