import { useTranslation } from 'react-i18next';
import { Chip, ListCard, Section, Text, XStack } from '../../../components/index.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useAnswerText } from '../../send/useAnswerText.js';

function listAnswers(items, language) {
  const answers = items.flatMap((item) =>
    item.rows
      ? item.rows.flatMap(({ fields }, index) =>
          fields.map((resolvedField) => ({ resolvedField, rowLabel: `${item.group.label[language]} ${index + 1}` })),
        )
      : { resolvedField: item },
  );
  return answers.filter(({ resolvedField }) => resolvedField.rawValue);
}

/**
 * A case's answers by section and by document, read-only, with corrections marked.
 *
 * @param {import('./SharedCasePane.js').SharedCaseProps} props
 * @returns {import('react').ReactNode}
 */
export function CaseAnswers({ sharedCase: { submissions }, resolvedCase: { sections, documentSlots } }) {
  const { t } = useTranslation('console');
  const language = useLanguage();
  const formatAnswer = useAnswerText();
  const correctedKeys = submissions.flatMap(({ changedAnswers }) => changedAnswers.map(({ fieldKey }) => fieldKey));
  const answerGroups = [
    ...sections.map(({ section, items }) => ({ title: section.title, answers: listAnswers(items, language) })),
    ...documentSlots.map(({ name, items }) => ({ title: name, answers: listAnswers(items, language) })),
  ];

  return answerGroups
    .filter(({ answers }) => answers.length > 0)
    .map(({ title, answers }) => (
      <Section key={`${title.en} ${answers[0].resolvedField.fieldKey}`} title={title[language]}>
        <ListCard>
          {answers.map(({ resolvedField, rowLabel }) => (
            <XStack
              key={resolvedField.fieldKey}
              testID={`answer-${resolvedField.fieldKey}`}
              alignItems="baseline"
              gap="$md"
              paddingVertical={10}
            >
              <Text variant="secondary" style={{ width: '40%' }}>
                {[rowLabel, resolvedField.field.label[language]].filter(Boolean).join(' · ')}
              </Text>
              <Text selectable flex={1}>
                {formatAnswer(resolvedField)}
              </Text>
              {correctedKeys.includes(resolvedField.fieldKey) && <Chip tone="warning" label={t('corrected')} />}
            </XStack>
          ))}
        </ListCard>
      </Section>
    ));
}
