import { useTranslation } from 'react-i18next';
import { BottomSheet, Chip, Text, XStack, YStack } from '../../../components/index.js';
import { ShootingExample } from '../../../components/samples/ShootingExample.js';
import { useLayout } from '../../../theme/useLayout.js';

const DOCUMENT_EXAMPLES = ['goodDocument', 'tilt', 'dark', 'finger', 'corner'];
const FACE_EXAMPLES = ['goodFace', 'covering', 'background'];

/**
 * The "how to shoot" sheet: one good example, then the bad ones.
 *
 * @param {{ isFace: boolean, isOpen: boolean, onClose: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function ShootingGuideSheet({ isFace, isOpen, onClose }) {
  const { t } = useTranslation('capture');

  const { isLargeText } = useLayout();
  return (
    <BottomSheet isOpen={isOpen} title={t('guide.title')} onClose={onClose}>
      {(isFace ? FACE_EXAMPLES : DOCUMENT_EXAMPLES).map((name, index) => (
        <XStack key={name} flexWrap="wrap" alignItems="center" gap="$md">
          <YStack borderRadius="$input" overflow="hidden">
            <ShootingExample name={name} width={128} />
          </YStack>
          <YStack flexGrow={1} flexBasis={isLargeText ? '100%' : 0} gap="$xs">
            <Chip
              tone={index === 0 ? 'primary' : 'error'}
              icon={index === 0 ? 'check' : 'x'}
              label={t(`guide.${name}.title`)}
            />
            <Text variant="secondary">{t(`guide.${name}.message`)}</Text>
          </YStack>
        </XStack>
      ))}
    </BottomSheet>
  );
}
