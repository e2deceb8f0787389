import { useLayout } from '../theme/useLayout.js';
import { Icon } from './Icon.js';
import { XStack, YStack } from './Stacks.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useAnnouncement } from './useAnnouncement.js';

const ANNOUNCED_ROLES = ['alert', 'status'];
const TONE_ICONS = {
  primary: 'circle-check',
  warning: 'triangle-alert',
  error: 'circle-alert',
  info: 'info',
  accent: 'sparkles',
  neutral: 'info',
};

/**
 * A tinted notice. With `onPress`, the whole banner is a button that shows `actionLabel`.
 *
 * @param {Parameters<typeof Touchable>[0] & { title?: string, message?: string, actionLabel?: string,
 *   tone?: import('../theme/themes.js').Tone, icon?: import('./Icon.js').IconName }} props
 * @returns {import('react').ReactNode}
 */
export function Banner({ title, message, tone = 'info', icon = TONE_ICONS[tone], actionLabel, children, ...props }) {
  const { isLargeText } = useLayout();
  const Container = props.onPress ? Touchable : XStack;
  const color = `$${tone}`;
  const role = props.role ?? (tone === 'error' && !props.onPress ? 'alert' : undefined);
  useAnnouncement(ANNOUNCED_ROLES.includes(role) && [title, message].filter(Boolean).join('\n'));
  const isActionInline = !message && !isLargeText;
  const action = actionLabel ? (
    <XStack alignItems="center" gap={2}>
      <Text variant="label" weight="bold" color={color}>
        {actionLabel}
      </Text>
      {!isActionInline && <Icon name="chevron-right" size={16} strokeWidth={2.5} color={color} />}
    </XStack>
  ) : null;

  return (
    <Container
      role={role}
      flexDirection="row"
      alignItems={isActionInline ? 'center' : 'flex-start'}
      gap={10}
      paddingHorizontal="$lg"
      paddingVertical={14}
      borderRadius="$input"
      backgroundColor={`$${tone}Tint`}
      {...props}
    >
      {!isLargeText && <Icon name={icon} color={color} />}
      <YStack flex={1} gap="$xs">
        {Boolean(title) && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        )}
        {children}
        {!isActionInline && action}
      </YStack>
      {isActionInline && action}
    </Container>
  );
}
