import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useServices.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { Icon } from './Icon.js';
import { YStack } from './Stacks.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * The footer of every procedure screen: the disclaimer, the date on which the source was checked, and its link.
 *
 * @param {{ procedure: { sourceUrl: string, sourceCheckedAt: string } }} props
 * @returns {import('react').ReactNode}
 */
export function Disclaimer({ procedure }) {
  const { t } = useTranslation();
  const { links } = useServices().platform;
  const date = formatDate(procedure.sourceCheckedAt, useLanguage());
  return (
    <YStack testID="disclaimer">
      <Text variant="caption">
        {t('disclaimer.text')} {t('disclaimer.sourceDate', { date })}
      </Text>
      <Touchable
        role="link"
        flexDirection="row"
        alignItems="center"
        gap="$xs"
        onPress={() => links.openUrl(procedure.sourceUrl)}
      >
        <Text variant="caption" weight="semibold" color="$info">
          {t('disclaimer.openSource')}
        </Text>
        <Icon name="external-link" size={14} color="$info" />
      </Touchable>
    </YStack>
  );
}
