import { locateItem } from '@sorotta/domain/cases/locateItem.js';
import { useTranslation } from 'react-i18next';
import { Chip, ListCard, ListRow, Text } from '../../components/index.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useAnswerText } from './useAnswerText.js';

function AnswerChangeRow({ resolvedCase, fieldKey, previousValue, value }) {
  const { t } = useTranslation('send');
  const language = useLanguage();
  const formatAnswer = useAnswerText();
  const resolvedField = resolvedCase.fields.get(fieldKey);
  const { name, location } = locateItem({ fieldKey }, resolvedCase, language);

  function formatValue(text) {
    const field = text === resolvedField.rawValue ? resolvedField : { ...resolvedField, value: text };
    return text ? formatAnswer(field) : t('changes.blank');
  }

  return (
    <ListRow testID={`changed-${fieldKey}`} icon="pen-line" tone="warning" title={name[language]} subtitle={location}>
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
export function ChangeList({ resolvedCase, changedAnswers, addedDocuments, removedDocuments, children }) {
  const { t } = useTranslation('send');
  const language = useLanguage();
  const { fields, documentSlots } = resolvedCase;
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
      {visibleChanges.map((change) => (
        <AnswerChangeRow key={change.fieldKey} resolvedCase={resolvedCase} {...change} />
      ))}
      {otherChangeCount > 0 && (
        <ListRow icon="pen-line" tone="warning" title={t('changes.otherCount', { count: otherChangeCount })} />
      )}
    </ListCard>
  );
}
