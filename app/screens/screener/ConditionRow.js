import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { REVISED_GUIDELINE_DATE } from '@sorotta/domain/procedures/permanent/conditions.js';
import { useTranslation } from 'react-i18next';
import { Chip, Text, YStack } from '../../components/index.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { useLayout } from '../../theme/useLayout.js';

const CHIP_PROPS_BY_STATE = {
  met: { tone: 'primary', icon: 'circle-check' },
  notMet: { tone: 'warning', icon: 'triangle-alert' },
  unknown: { tone: 'neutral', icon: 'circle-help' },
};

function ConditionResult({ result: { period, state, requirement, metOn } }) {
  const { t } = useTranslation('screener');
  const language = useLanguage();
  const localize = useLocalizedText();
  const { isLargeText } = useLayout();

  return (
    <YStack flexDirection={isLargeText ? 'column' : 'row'} gap="$sm">
      <YStack flex={isLargeText ? undefined : 1}>
        {period !== 'any' && (
          <Text variant="label">{t(`periods.${period}`, { date: formatDate(REVISED_GUIDELINE_DATE, language) })}</Text>
        )}
        <Text variant="secondary">{localize(requirement)}</Text>
        {Boolean(metOn) && (
          <Text variant="secondary" color="$info">
            {t('metOn', { date: formatDate(metOn, language) })}
          </Text>
        )}
      </YStack>
      <Chip label={t(`states.${state}`)} {...CHIP_PROPS_BY_STATE[state]} />
    </YStack>
  );
}

/**
 * @param {{ condition: import('@sorotta/domain/procedures/permanent/screenConditions.js').ScreenedCondition }} props
 * @returns {import('react').ReactNode}
 */
export function ConditionRow({ condition: { code, title, results } }) {
  const localize = useLocalizedText();

  return (
    <YStack testID={`condition-${code}`} gap="$sm" paddingVertical="$md">
      <Text variant="strong">{localize(title)}</Text>
      {results.map((result) => (
        <ConditionResult key={result.period} result={result} />
      ))}
    </YStack>
  );
}
