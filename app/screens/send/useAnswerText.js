import { getDisplayValue } from '@sorotta/domain/fields/formatValue.js';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage.js';

/**
 * @returns {(resolvedField: Parameters<typeof getDisplayValue>[0]) => string} Formats an answer for reading outside
 *   its input, so an amount includes its currency.
 */
export function useAnswerText() {
  const { t } = useTranslation('send');
  const language = useLanguage();
  return function formatAnswer(resolvedField) {
    const text = getDisplayValue(resolvedField, language);
    const isAmount = resolvedField.field.type === 'yen' && resolvedField.value !== undefined;
    return isAmount ? t('changes.amount', { amount: text }) : text;
  };
}
