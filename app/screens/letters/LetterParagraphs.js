import { getEditedTextKey } from '@sorotta/domain/letters/reasonLetter.js';
import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseFields } from '../../components/fields/CaseFields.js';
import { Button, Text, useConfirm, XStack, YStack } from '../../components/index.js';
import { useActions } from '../../hooks/useActions.js';
import { useCase } from '../../hooks/useCases.js';
import { useLanguage } from '../../i18n/useLanguage.js';

function JapaneseWithMeaning({ text }) {
  const meaning = text[useLanguage()];
  return (
    <>
      <Text language="ja">{text.ja}</Text>
      {meaning !== text.ja && <Text variant="secondary">{meaning}</Text>}
    </>
  );
}

/**
 * @param {{ text: import('@sorotta/domain/text/localizedText.js').LocalizedText }} props
 * @returns {import('react').ReactNode}
 */
export function FixedParagraph({ text }) {
  return (
    <YStack gap="$xs" paddingVertical="$md">
      <JapaneseWithMeaning text={text} />
    </YStack>
  );
}

/**
 * One paragraph of the reason letter, which the user can reword in Japanese.
 *
 * @param {{ caseId: string, paragraph: import('@sorotta/domain/letters/types.js').LetterParagraph,
 *   focusedFieldKey?: string }} props
 * @returns {import('react').ReactNode}
 */
export function TopicParagraph({ caseId, paragraph: { topicKey, composedText, isEdited }, focusedFieldKey }) {
  const { t } = useTranslation('letters');
  const language = useLanguage();
  const actions = useActions();
  const confirm = useConfirm();
  const isEditable = useCase(caseId, isCaseEditable);
  // Keeps the input on screen while the user has deleted all of its text.
  const [isEditorOpen, setIsEditorOpen] = useState(isEdited);
  const textKey = getEditedTextKey(topicKey);
  const showsEditor = isEdited || isEditorOpen;

  function startEditing() {
    actions.setAnswers(caseId, { [textKey]: composedText.ja });
    setIsEditorOpen(true);
  }

  async function restoreWording() {
    const request = {
      title: t('reason.restore.title'),
      message: t('reason.restore.message'),
      confirmLabel: t('reason.restore.action'),
      isDestructive: true,
    };
    if (await confirm(request)) {
      actions.setAnswers(caseId, { [textKey]: '' });
      setIsEditorOpen(false);
    }
  }

  return (
    <YStack testID={`paragraph-${topicKey}`} gap="$xs" paddingTop="$md" paddingBottom={isEditable ? '$xs' : '$md'}>
      {showsEditor ? (
        <>
          <CaseFields caseId={caseId} fieldKeys={[textKey]} focusedFieldKey={focusedFieldKey} />
          <Text variant="secondary">{t('reason.originalMeaning', { text: composedText[language] })}</Text>
        </>
      ) : (
        <JapaneseWithMeaning text={composedText} />
      )}
      {isEditable && (
        <XStack justifyContent="flex-end">
          <Button
            variant="text"
            isCompact
            paddingHorizontal={0}
            icon={showsEditor ? 'history' : 'pencil'}
            label={t(showsEditor ? 'reason.restore.action' : 'reason.edit')}
            onPress={showsEditor ? restoreWording : startEditing}
          />
        </XStack>
      )}
    </YStack>
  );
}
