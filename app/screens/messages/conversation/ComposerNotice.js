import { Banner, Icon, Text, XStack, YStack } from '../../../components/index.js';
import { useAnnouncement } from '../../../components/useAnnouncement.js';

/** The bars above and below the messages do not scroll, so their text grows less than the messages' does. */
export const MAX_BAR_FONT_SCALE = 1.4;

/**
 * Says why the message box is disabled.
 *
 * @param {Parameters<typeof Banner>[0]} props
 * @returns {import('react').ReactNode}
 */
export function ComposerNotice({ title, message, actionLabel, tone = 'info', ...bannerProps }) {
  const textProps = { color: `$${tone}`, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  useAnnouncement(bannerProps.role === 'alert' && message);
  return (
    <Banner tone={tone} alignItems="flex-start" paddingHorizontal="$md" paddingVertical={10} {...bannerProps}>
      <YStack gap={2}>
        {Boolean(title) && (
          <Text variant="label" {...textProps}>
            {title}
          </Text>
        )}
        <Text variant="secondary" {...textProps}>
          {message}
        </Text>
        {Boolean(actionLabel) && (
          <XStack alignItems="center" gap={2}>
            <Text variant="label" weight="bold" {...textProps}>
              {actionLabel}
            </Text>
            <Icon name="chevron-right" size={16} strokeWidth={2.5} color={textProps.color} />
          </XStack>
        )}
      </YStack>
    </Banner>
  );
}
