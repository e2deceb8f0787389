import { useTranslation } from 'react-i18next';
import { Card, IconTile, Text, XStack } from '../../components/index.js';

/**
 * One titled paragraph of a notice. `textKey` names an object with `title` and `text` in the settings namespace.
 *
 * @param {{ icon: string, textKey: string }} props
 * @returns {import('react').ReactNode}
 */
export function NoticeCard({ icon, textKey }) {
  const { t } = useTranslation('settings');
  return (
    <Card gap="$md">
      <XStack alignItems="center" gap="$md">
        <IconTile icon={icon} tone="info" />
        <Text variant="strong" role="heading" aria-level={2}>
          {t(`${textKey}.title`)}
        </Text>
      </XStack>
      <Text color="$secondaryText">{t(`${textKey}.text`)}</Text>
    </Card>
  );
}
