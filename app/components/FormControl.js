import { useTranslation } from 'react-i18next';
import { useLayout } from '../theme/useLayout.js';
import { Icon } from './Icon.js';
import { Input } from './Input.js';
import { XStack, YStack } from './Stacks.js';
import { JapaneseName, Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

const LABEL_ROW_PROPS = { flexWrap: 'wrap', alignItems: 'baseline', columnGap: '$sm' };

/**
 * @typedef {{ label: string, japaneseName?: string, hint?: string, error?: string, isOptional?: boolean,
 *   note?: string }} ControlText `note` replaces the word "Optional" at the end of the label's line.
 */

/**
 * @param {{ message?: string }} props
 * @returns {import('react').ReactNode}
 */
export function InlineError({ message }) {
  const { isLargeText } = useLayout();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <XStack gap={6}>
      {!isLargeText && (
        <YStack paddingTop={2}>
          <Icon name="circle-alert" size={16} color="$error" />
        </YStack>
      )}
      <Text role="alert" aria-live="polite" variant="secondary" color="$error">
        {message}
      </Text>
    </XStack>
  );
}

/**
 * Puts a label and a hint above a control, and its error below.
 *
 * @param {ControlText & import('@tamagui/core').ViewProps} props
 * @returns {import('react').ReactNode}
 */
export function FormControl({ label, japaneseName, hint, error, isOptional, note, children, ...props }) {
  const { t } = useTranslation();
  return (
    <YStack gap={6} {...props}>
      <YStack gap={2}>
        <XStack {...LABEL_ROW_PROPS}>
          <Text variant="label">{label}</Text>
          <XStack {...LABEL_ROW_PROPS} flexGrow={1} flexShrink={1}>
            <JapaneseName variant="caption" translatedName={label}>
              {japaneseName}
            </JapaneseName>
            {(isOptional || Boolean(note)) && (
              <Text variant="caption" color={note ? '$info' : undefined} style={{ marginLeft: 'auto' }}>
                {note ?? t('optional')}
              </Text>
            )}
          </XStack>
        </XStack>
        {Boolean(hint) && <Text variant="secondary">{hint}</Text>}
      </YStack>
      {children}
      <InlineError message={error} />
    </YStack>
  );
}

/**
 * A labelled text box.
 *
 * @param {ControlText & Parameters<typeof Input>[0]} props
 * @returns {import('react').ReactNode}
 */
export function TextField({ label, japaneseName, hint, error, isOptional, ...inputProps }) {
  return (
    <FormControl label={label} japaneseName={japaneseName} hint={hint} error={error} isOptional={isOptional}>
      <Input aria-label={label} hasError={Boolean(error)} {...inputProps} />
    </FormControl>
  );
}
