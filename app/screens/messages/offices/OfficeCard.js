import { formatAmount } from '@sorotta/domain/fields/formatValue.js';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Divider, Icon, JapaneseName, ListRow, Text, XStack } from '../../../components/index.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

export const LICENSE_STYLES = {
  inHouse: { icon: 'building-2', tone: 'primary' },
  scrivener: { icon: 'briefcase', tone: 'info' },
  lawyer: { icon: 'scale', tone: 'accent' },
};
const LICENSE_JAPANESE_NAMES = { scrivener: '行政書士', lawyer: '弁護士' };

/**
 * An office with its licence type, languages and lowest price. `children` go under the price.
 *
 * @param {Parameters<typeof Card>[0] & { office: import('../../../services/chat/createChatStore.js').Office }} props
 * @returns {import('react').ReactNode}
 */
export function OfficeCard({ office: { name, licenseType, priceFromJpy, languages }, children, ...cardProps }) {
  const { t } = useTranslation('messages');
  const currentLanguage = useLanguage();
  const languageNames = languages.map((language) => t(`languages.names.${language}`));
  const hasChevron = Boolean(cardProps.onPress) && cardProps.role !== 'radio';
  return (
    <Card testID={`office-card-${licenseType}`} gap="$md" {...cardProps}>
      <ListRow
        {...LICENSE_STYLES[licenseType]}
        paddingVertical={0}
        title={name}
        trailing={hasChevron && <Icon name="chevron-right" color="$secondaryText" />}
      >
        <XStack flexWrap="wrap" alignItems="baseline" columnGap="$sm">
          <Text variant="secondary">{t(`offices.licenses.${licenseType}`)}</Text>
          <JapaneseName variant="caption">{LICENSE_JAPANESE_NAMES[licenseType]}</JapaneseName>
        </XStack>
      </ListRow>
      <Text variant="caption" style={{ flexGrow: 1 }}>
        {t('languages.list', { names: languageNames.join(t('languages.separator')) })}
      </Text>
      <Divider />
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$sm">
        <Text variant="heading">{t('offices.priceFrom', { amount: formatAmount(priceFromJpy, currentLanguage) })}</Text>
        {languages.includes(currentLanguage) && (
          <Chip tone="primary" icon="languages" label={t('offices.ownLanguage')} />
        )}
      </XStack>
      {children}
    </Card>
  );
}
