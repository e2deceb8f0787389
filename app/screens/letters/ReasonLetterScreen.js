import {
  composeReasonLetter,
  LETTER_CLOSING,
  LETTER_OPENING,
  LETTER_TOPICS,
  REASON_LETTER,
} from '@sorotta/domain/letters/reasonLetter.js';
import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useTranslation } from 'react-i18next';
import { PreviewFooter } from '../../components/cases/PreviewFooter.js';
import { ReadOnlyNote } from '../../components/cases/ReadOnlyNote.js';
import { CaseFields } from '../../components/fields/CaseFields.js';
import { Banner, Disclaimer, ListCard, Screen, Section, TwoColumns, YStack } from '../../components/index.js';
import { MissingCaseScreen } from '../../components/MissingCaseScreen.js';
import { SyncIndicator } from '../../components/SyncIndicator.js';
import { useCase } from '../../hooks/useCases.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { FixedParagraph, TopicParagraph } from './LetterParagraphs.js';

/** Lists the field keys of each visible topic: its switch, then its questions. */
function selectTopicFieldKeys({ fields }) {
  return LETTER_TOPICS.filter(({ key }) => fields.has(key)).map((topic) =>
    [topic, ...(topic.fields ?? [])].map(({ key }) => key),
  );
}

function TopicList({ caseId, focusedFieldKey }) {
  const topicFieldKeys = useResolvedCase(caseId, selectTopicFieldKeys);
  return (
    <ListCard>
      {topicFieldKeys?.map((fieldKeys) => (
        <YStack key={fieldKeys[0]} paddingVertical="$md">
          <CaseFields caseId={caseId} fieldKeys={fieldKeys} focusedFieldKey={focusedFieldKey} />
        </YStack>
      ))}
    </ListCard>
  );
}

function LetterText({ caseId, focusedFieldKey }) {
  const { t } = useTranslation('letters');
  const paragraphs = useResolvedCase(caseId, composeReasonLetter);
  if (!paragraphs?.length) return <Banner icon="lightbulb" message={t('reason.empty')} />;
  return (
    <ListCard>
      <FixedParagraph text={LETTER_OPENING} />
      {paragraphs.map((paragraph) => (
        <TopicParagraph
          key={paragraph.topicKey}
          caseId={caseId}
          paragraph={paragraph}
          focusedFieldKey={focusedFieldKey}
        />
      ))}
      <FixedParagraph text={LETTER_CLOSING} />
    </ListCard>
  );
}

/**
 * The reason letter's topics, and beside them the Japanese that they produce with its meaning.
 *
 * @param {import('../../navigation/routes.js').ScreenProps<{ caseId: string, fieldKey?: string }>} props
 * @returns {import('react').ReactNode}
 */
export function ReasonLetterScreen({ route }) {
  const { caseId, fieldKey } = route.params;
  const { t } = useTranslation('letters');
  const localize = useLocalizedText();
  const isEditable = useCase(caseId, isCaseEditable);
  const procedure = useResolvedCase(caseId, (resolvedCase) => resolvedCase.procedure);
  const isInSet = useResolvedCase(caseId, REASON_LETTER.isVisible);
  if (!procedure) return <MissingCaseScreen />;

  return (
    <Screen
      testID="reason-letter-screen"
      isWide
      title={localize(REASON_LETTER.name)}
      headerAccessory={<SyncIndicator />}
      headerContent={!isEditable && <ReadOnlyNote />}
      footer={<PreviewFooter caseId={caseId} entryId={isInSet ? REASON_LETTER.code : undefined} />}
    >
      <TwoColumns
        left={
          <Section title={t('reason.topics')} description={t('reason.topicsHint')}>
            <TopicList caseId={caseId} focusedFieldKey={fieldKey} />
          </Section>
        }
        right={
          <Section title={t('reason.letter')} description={t('reason.letterHint')}>
            <LetterText caseId={caseId} focusedFieldKey={fieldKey} />
          </Section>
        }
      />
      <Disclaimer procedure={procedure} />
    </Screen>
  );
}
