import { composeReasonLetter, REASON_LETTER, REASON_LETTER_SECTION } from '@sorotta/domain/letters/reasonLetter.js';
import { GENERATED_RESUME, hasGeneratedResume } from '@sorotta/domain/letters/resume.js';
import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useTranslation } from 'react-i18next';
import { EmployerPacketCard } from '../../components/cases/EmployerPacketCard.js';
import { ReadOnlyNote } from '../../components/cases/ReadOnlyNote.js';
import { CaseSection } from '../../components/fields/CaseSection.js';
import { Button, Chip, Disclaimer, ListCard, ListRow, Screen, Text, XStack } from '../../components/index.js';
import { MissingCaseScreen } from '../../components/MissingCaseScreen.js';
import { SyncIndicator } from '../../components/SyncIndicator.js';
import { useCase } from '../../hooks/useCases.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { AutomaticLetterList, ExplanationList, TranslationList } from './SlotLists.js';

function selectLetterState(resolvedCase) {
  return {
    procedure: resolvedCase.procedure,
    isReasonLetterWritten: composeReasonLetter(resolvedCase).length > 0,
    hasResume: hasGeneratedResume(resolvedCase),
  };
}

function ReasonLetterChip({ isWritten, isRequired }) {
  const { t } = useTranslation('letters');
  if (isWritten) return <Chip tone="primary" icon="check" label={t('state.included')} />;
  return isRequired ? <Chip tone="warning" label={t('state.required')} /> : <Chip label={t('common:optional')} />;
}

/**
 * Lists everything that the app can write for a case besides its forms.
 *
 * @param {import('../../navigation/routes.js').ScreenProps<{ caseId: string, fieldKey?: string }>} props
 * @returns {import('react').ReactNode}
 */
export function LettersScreen({ navigation, route }) {
  const { caseId, fieldKey } = route.params;
  const { t } = useTranslation('letters');
  const localize = useLocalizedText();
  const isEditable = useCase(caseId, isCaseEditable);
  const letterState = useResolvedCase(caseId, selectLetterState);
  if (!letterState) return <MissingCaseScreen />;
  const { procedure, isReasonLetterWritten, hasResume } = letterState;

  return (
    <Screen
      testID="letters-screen"
      title={t('title')}
      headerAccessory={<SyncIndicator />}
      headerContent={!isEditable && <ReadOnlyNote />}
      footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
    >
      <Text variant="secondary">{t('intro')}</Text>
      {procedure.sections.includes(REASON_LETTER_SECTION) && (
        <ListCard>
          <ListRow
            testID="open-reason-letter"
            icon={REASON_LETTER_SECTION.icon}
            tone="info"
            title={localize(REASON_LETTER.name)}
            japaneseName={REASON_LETTER.name.ja}
            subtitle={localize(REASON_LETTER.hint)}
            onPress={() => navigation.navigate('ReasonLetter', { caseId })}
          >
            <XStack paddingTop="$xs">
              <ReasonLetterChip isWritten={isReasonLetterWritten} isRequired={procedure.isReasonLetterRequired} />
            </XStack>
          </ListRow>
        </ListCard>
      )}
      <CaseSection caseId={caseId} sectionKey="resume" focusedFieldKey={fieldKey} />
      {hasResume && (
        <Button
          variant="secondary"
          icon="eye"
          label={t('preview')}
          onPress={() => navigation.navigate('Preview', { caseId, entryId: GENERATED_RESUME.code })}
        />
      )}
      <AutomaticLetterList caseId={caseId} />
      <TranslationList caseId={caseId} />
      <ExplanationList caseId={caseId} />
      <EmployerPacketCard caseId={caseId} />
      <Disclaimer procedure={procedure} />
    </Screen>
  );
}
