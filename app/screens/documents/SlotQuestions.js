import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CaseFields } from '../../components/fields/CaseFields.js';
import { Button, Card } from '../../components/index.js';

/**
 * The questions about one document, with links to the translation or explanation that an answer adds.
 *
 * @param {{ caseId: string, slot: import('@sorotta/domain/documents/types.js').DocumentSlot,
 *   focusedFieldKey?: string }} props
 * @returns {import('react').ReactNode}
 */
export function SlotQuestions({ caseId, slot: { docCode, items, values, isWaived }, focusedFieldKey }) {
  const { t } = useTranslation('letters');
  const navigation = useNavigation();
  const fieldKeys = items.filter(({ field, group }) => !(field ?? group).screen).map(({ fieldKey }) => fieldKey);
  if (fieldKeys.length === 0) return null;

  return (
    <Card gap="$lg">
      <CaseFields caseId={caseId} fieldKeys={fieldKeys} focusedFieldKey={focusedFieldKey} />
      {values.translationMethod === 'inApp' && (
        <Button
          variant="secondary"
          icon="languages"
          label={t('translation.open')}
          onPress={() => navigation.navigate('Translation', { caseId, docCode })}
        />
      )}
      {isWaived && (
        <Button
          variant="secondary"
          icon="file-text"
          label={t('explanation.open')}
          onPress={() => navigation.navigate('Preview', { caseId, entryId: `explanation:${docCode}` })}
        />
      )}
    </Card>
  );
}
