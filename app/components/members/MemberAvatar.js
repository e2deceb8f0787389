import { useLayout } from '../../theme/useLayout.js';
import { YStack } from '../Stacks.js';
import { Text } from '../Text.js';
import { getShortName } from './memberText.js';

const RELATION_TONES = { self: 'primary', spouse: 'accent', child: 'warning' };

/**
 * A member's initials. It is left out at a large text size, where the name needs the width.
 *
 * @param {{ member: import('@sorotta/domain/cases/types.js').Member, size?: number }} props
 * @returns {import('react').ReactNode}
 */
export function MemberAvatar({ member, size = 44 }) {
  const { isLargeText } = useLayout();
  if (isLargeText) {
    return null;
  }
  const tone = RELATION_TONES[member.relation] ?? 'info';
  const initials = getShortName(member)
    .split(' ')
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('');
  return (
    <YStack
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$full"
      backgroundColor={`$${tone}Tint`}
    >
      <Text variant="strong" color={`$${tone}`} allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </YStack>
  );
}
