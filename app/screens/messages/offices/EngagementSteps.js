import { useTranslation } from 'react-i18next';
import { Card, IconTile, Text, YStack } from '../../../components/index.js';
import { useLayout } from '../../../theme/useLayout.js';

const STEPS = [
  { key: 'message', icon: 'message-circle', tone: 'info' },
  { key: 'quote', icon: 'japanese-yen', tone: 'accent' },
  { key: 'decision', icon: 'handshake', tone: 'primary' },
];
const TILE_SIZE = 40;
const CONNECTOR_WIDTH = 32;

/**
 * The three steps from a first message to an accepted quote.
 *
 * @returns {import('react').ReactNode}
 */
export function EngagementSteps() {
  const { t } = useTranslation('messages');
  const { isLargeText } = useLayout();
  return (
    <Card
      role="list"
      paddingHorizontal={isLargeText ? '$lg' : '$xs'}
      flexDirection={isLargeText ? 'column' : 'row'}
      rowGap="$md"
    >
      {STEPS.map(({ key, ...tileProps }, index) => (
        <YStack
          key={key}
          role="listitem"
          position="relative"
          alignItems="center"
          rowGap="$sm"
          columnGap="$md"
          {...(isLargeText ? { flexDirection: 'row' } : { flexGrow: 1, flexBasis: 0, paddingHorizontal: '$sm' })}
        >
          {index > 0 && !isLargeText && (
            <YStack
              position="absolute"
              top={TILE_SIZE / 2 - 1}
              left={-CONNECTOR_WIDTH / 2}
              width={CONNECTOR_WIDTH}
              height={2}
              borderRadius="$full"
              backgroundColor="$inputBorder"
            />
          )}
          <IconTile size={TILE_SIZE} {...tileProps} />
          <Text variant="label" textAlign={isLargeText ? 'left' : 'center'}>
            {t(`offices.steps.${key}`)}
          </Text>
        </YStack>
      ))}
    </Card>
  );
}
