import { useTranslation } from 'react-i18next';
import { Chip, ListCard, ListRow, Text } from '../../components/index.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useAnswerText } from './useAnswerText.js';

function AnswerChangeRow({ resolvedField, previousValue, value }) {
  const { t } = useTranslation('send');
  const language = useLanguage();
  const formatAnswer = useAnswerText();

  function formatValue(text) {
    const field = text === resolvedField.rawValue ? resolvedField : { ...resolvedField, value: text };
    return text ? formatAnswer(field) : t('changes.blank');
  }

  return (
    <ListRow
      testID={`changed-${resolvedField.fieldKey}`}
      icon="pen-line"
      tone="warning"
      title={resolvedField.field.label[language]}
    >
      <Text variant="secondary">{t('changes.before', { value: formatValue(previousValue) })}</Text>
      <Text variant="label">{t('changes.after', { value: formatValue(value) })}</Text>
    </ListRow>
  );
}

/**
 * The difference between two versions of a case. `resolvedCase` is the later one. `children` are leading rows.
 *
 * @param {ReturnType<typeof import('@sorotta/domain/submissions/compareCases.js').compareCases> & {
 *   resolvedCase: import('@sorotta/domain/cases/types.js').ResolvedCase, children?: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function ChangeList({
  resolvedCase: { fields, documentSlots },
  changedAnswers,
  addedDocuments,
  removedDocuments,
  children,
}) {
  const { t } = useTranslation('send');
  const language = useLanguage();
  const visibleChanges = changedAnswers.filter(({ fieldKey }) => fields.has(fieldKey));
  const otherChangeCount = changedAnswers.length - visibleChanges.length;

  function renderDocumentRows(documents, changeKey, iconProps) {
    return documents.map(({ docCode, fileName }, index) => (
      <ListRow
        key={`${changeKey}-${index}`}
        {...iconProps}
        title={documentSlots.find((slot) => slot.docCode === docCode)?.name[language] ?? fileName}
        trailing={<Chip tone={iconProps.tone} label={t(`changes.${changeKey}`)} />}
      />
    ));
  }

  return (
    <ListCard>
      {children}
      {renderDocumentRows(addedDocuments, 'added', { icon: 'file-plus', tone: 'info' })}
      {renderDocumentRows(removedDocuments, 'removed', { icon: 'trash-2', tone: 'neutral' })}
      {visibleChanges.map(({ fieldKey, ...values }) => (
        <AnswerChangeRow key={fieldKey} resolvedField={fields.get(fieldKey)} {...values} />
      ))}
      {otherChangeCount > 0 && (
        <ListRow icon="pen-line" tone="warning" title={t('changes.otherCount', { count: otherChangeCount })} />
      )}
    </ListCard>
  );
}
