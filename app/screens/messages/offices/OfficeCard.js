import { formatAmount } from '@sorotta/domain/fields/formatValue.js';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Divider, ListRow, Text, XStack } from '../../../components/index.js';
import { LANGUAGE_NAMES } from '../../../i18n/languages.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

export const LICENSE_STYLES = {
  inHouse: { icon: 'building-2', tone: 'primary' },
  scrivener: { icon: 'briefcase', tone: 'info' },
  lawyer: { icon: 'scale', tone: 'accent' },
};

/**
 * An office with its licence type, languages and lowest price.
 *
 * @param {Parameters<typeof Card>[0] & { office: import('../../../services/chat/createChatStore.js').Office }} props
 * @returns {import('react').ReactNode}
 */
export function OfficeCard({ office: { name, licenseType, priceFromJpy, languages }, ...cardProps }) {
  const { t } = useTranslation('messages');
  const currentLanguage = useLanguage();
  return (
    <Card testID={`office-card-${licenseType}`} gap="$md" {...cardProps}>
      <ListRow
        {...LICENSE_STYLES[licenseType]}
        alignItems="flex-start"
        paddingVertical={0}
        title={name}
        subtitle={t(`offices.licenses.${licenseType}`)}
      >
        <XStack flexWrap="wrap" alignItems="baseline" columnGap="$sm">
          {languages.map((language) => (
            <Text key={language} variant="caption" language={language}>
              {LANGUAGE_NAMES[language]}
            </Text>
          ))}
        </XStack>
      </ListRow>
      <Divider />
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$sm">
        <Text variant="heading">{t('offices.priceFrom', { amount: formatAmount(priceFromJpy, currentLanguage) })}</Text>
        {languages.includes(currentLanguage) && (
          <Chip tone="primary" icon="languages" label={t('offices.ownLanguage')} />
        )}
      </XStack>
    </Card>
  );
}
