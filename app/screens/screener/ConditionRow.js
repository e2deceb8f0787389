import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../../components/index.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';

const STATE_APPEARANCES = {
  met: { icon: 'check', tone: 'primary' },
  notMet: { icon: 'triangle-alert', tone: 'warning' },
  unknown: { icon: 'circle-help', tone: 'neutral' },
};

/**
 * @param {import('@sorotta/domain/procedures/permanent/screenConditions.js').ScreenedResult
 *   & { code: string, title: import('@sorotta/domain/text/localizedText.js').LocalizedText }} props
 * @returns {import('react').ReactNode}
 */
export function ConditionRow({ code, title, state, requirement, metOn }) {
  const { t } = useTranslation('screener');
  const language = useLanguage();
  const localize = useLocalizedText();
  const { icon, tone } = STATE_APPEARANCES[state];

  return (
    <ListRow
      testID={`condition-${code}`}
      icon={icon}
      tone={tone}
      title={localize(title)}
      subtitle={localize(requirement)}
      alignItems="flex-start"
    >
      <Text variant="label" color={`$${tone}`}>
        {t(`states.${state}`)}
      </Text>
      {Boolean(metOn) && (
        <Text variant="secondary" color="$info">
          {t('metOn', { date: formatDate(metOn, language) })}
        </Text>
      )}
    </ListRow>
  );
}
