import { useLayout } from '../theme/useLayout.js';
import { Icon, IconTile } from './Icon.js';
import { XStack, YStack } from './Stacks.js';
import { JapaneseName, Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A row with an icon tile or `leading`, text, and `trailing`. A pressable row ends in `actionLabel` or a chevron
 * unless `trailing` is given. `children` go under the text.
 *
 * @param {Parameters<typeof Touchable>[0] & { title: string, subtitle?: string, japaneseName?: string,
 *   titleColor?: string, titleVariant?: string,
 *   icon?: import('./Icon.js').IconName, tone?: import('../theme/themes.js').Tone,
 *   leading?: import('react').ReactNode, trailing?: import('react').ReactNode, actionLabel?: string }} props
 * @returns {import('react').ReactNode}
 */
export function ListRow({
  title,
  subtitle,
  japaneseName,
  titleColor,
  titleVariant = 'strong',
  icon,
  tone,
  leading,
  trailing,
  actionLabel,
  children,
  ...props
}) {
  const { isLargeText } = useLayout();
  const Container = props.onPress ? Touchable : XStack;
  const hasChevron = Boolean(props.onPress) && trailing === undefined && !actionLabel;
  const action = actionLabel ? (
    <Text variant="label" color="$primary">
      {actionLabel}
    </Text>
  ) : null;

  return (
    <Container flexDirection="row" alignItems="center" gap="$md" paddingVertical="$md" {...props}>
      {leading}
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      <YStack flex={1} gap={1}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        <JapaneseName translatedName={title}>{japaneseName}</JapaneseName>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
        {children}
        {isLargeText && action}
      </YStack>
      {trailing && <YStack maxWidth="50%">{trailing}</YStack>}
      {!isLargeText && action}
      {hasChevron && <Icon name="chevron-right" color="$secondaryText" />}
    </Container>
  );
}
