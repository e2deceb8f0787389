import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { useTranslation } from 'react-i18next';
import { Chip, ProgressBar, Text, XStack, YStack } from '../../components/index.js';
import { useLanguage } from '../../i18n/useLanguage.js';

/**
 * @param {{ kind: 'ai' | 'photoRead',
 *   quota: import('../../services/api/schema.js').components['schemas']['Quota'] }} props
 * @returns {import('react').ReactNode}
 */
export function QuotaMeter({ kind, quota: { limit, remainingCount, resetsOn } }) {
  const { t } = useTranslation('plan');
  const language = useLanguage();
  const label = t(`usage.${kind}`);
  const tone = remainingCount === 0 ? 'warning' : 'primary';
  const hasLimit = limit !== null;

  return (
    <YStack testID={`quota-${kind}`} gap="$sm" paddingVertical="$md">
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$sm">
        <Text variant="strong">{label}</Text>
        <Chip tone={tone} label={hasLimit ? t('usage.remaining', { remainingCount, limit }) : t('unlimited')} />
      </XStack>
      {hasLimit && <ProgressBar ratio={remainingCount / limit} label={label} tone={tone} />}
      {hasLimit && remainingCount < limit && (
        <Text variant="caption">{t('usage.resetsOn', { date: formatDate(resetsOn, language) })}</Text>
      )}
    </YStack>
  );
}
