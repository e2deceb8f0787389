import { useTranslation } from 'react-i18next';
import { useLayout } from '../theme/useLayout.js';
import { Button } from './Button.js';
import { Illustration } from './Illustration.js';
import { YStack } from './Stacks.js';
import { Text } from './Text.js';

/**
 * An illustration, what the state means, and the action that follows.
 *
 * @param {import('@tamagui/core').ViewProps & { illustration?: Parameters<typeof Illustration>[0]['name'],
 *   title: string, message?: string, actionLabel?: string, onAction?: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function EmptyState({ illustration = 'documents', title, message, actionLabel, onAction, children, ...props }) {
  const { isLargeText } = useLayout();
  return (
    <YStack
      flexGrow={1}
      alignSelf="center"
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      width="100%"
      maxWidth={400}
      padding="$lg"
      {...props}
    >
      {!isLargeText && (
        <YStack marginBottom="$md">
          <Illustration name={illustration} />
        </YStack>
      )}
      <Text variant="title" role="heading" aria-level={2} textAlign="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="$secondaryText" textAlign="center">
          {message}
        </Text>
      )}
      {onAction && <Button label={actionLabel} minWidth={200} marginTop="$lg" onPress={() => onAction()} />}
      {children}
    </YStack>
  );
}

/**
 * A failed load, with a retry button.
 *
 * @param {{ title?: string, message?: string, onRetry: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function ErrorState({ title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      role="alert"
      illustration="error"
      title={title ?? t('error.loadTitle')}
      message={message ?? t('error.message')}
      actionLabel={t('retry')}
      onAction={onRetry}
    />
  );
}
