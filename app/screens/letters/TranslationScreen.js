import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useTranslation } from 'react-i18next';
import { PreviewFooter } from '../../components/cases/PreviewFooter.js';
import { ReadOnlyNote } from '../../components/cases/ReadOnlyNote.js';
import { CaseFields } from '../../components/fields/CaseFields.js';
import { Banner, Card, Disclaimer, Screen, Section } from '../../components/index.js';
import { MissingCaseScreen } from '../../components/MissingCaseScreen.js';
import { SyncIndicator } from '../../components/SyncIndicator.js';
import { useCase } from '../../hooks/useCases.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';

function selectTranslation({ procedure, documentSlots }, docCode) {
  const slot = documentSlots.find((candidate) => candidate.docCode === docCode);
  const items = slot?.items.filter(({ field, group }) => (field ?? group).screen === 'translation');
  return slot && { procedure, name: slot.name, fieldKeys: items.map(({ fieldKey }) => fieldKey) };
}

/**
 * The rows of one certificate's translation.
 *
 * @param {import('../../navigation/routes.js').ScreenProps<{ caseId: string, docCode: string, fieldKey?: string }>} props
 * @returns {import('react').ReactNode}
 */
export function TranslationScreen({ route }) {
  const { caseId, docCode, fieldKey } = route.params;
  const { t } = useTranslation('letters');
  const localize = useLocalizedText();
  const isEditable = useCase(caseId, isCaseEditable);
  const translation = useResolvedCase(caseId, (resolvedCase) => selectTranslation(resolvedCase, docCode));
  if (!translation) return <MissingCaseScreen />;

  return (
    <Screen
      testID="translation-screen"
      title={t('translation.screenTitle')}
      headerAccessory={<SyncIndicator />}
      headerContent={!isEditable && <ReadOnlyNote />}
      footer={<PreviewFooter caseId={caseId} entryId={`translation:${docCode}`} />}
    >
      <Banner icon="languages" message={t('translation.intro')} />
      <Section title={localize(translation.name)}>
        <Card>
          <CaseFields caseId={caseId} fieldKeys={translation.fieldKeys} focusedFieldKey={fieldKey} />
        </Card>
      </Section>
      <Disclaimer procedure={translation.procedure} />
    </Screen>
  );
}
