import { OTHER_DOCUMENTS } from '@sorotta/domain/documents/templates/otherDocuments.js';
import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Text, XStack } from '../../../components/index.js';
import { useCase } from '../../../hooks/useCases.js';
import { useChat } from '../../../hooks/useChat.js';
import { useDocumentSlot } from '../../../hooks/useDocumentSlot.js';
import { useServices } from '../../../hooks/useServices.js';
import { useLocalizedText } from '../../../i18n/useLocalizedText.js';
import { SuggestedQuestions } from './SuggestedQuestions.js';
import { useOpenRoute } from './useOpenRoute.js';
import { useQuoteAcceptance } from './useQuoteAcceptance.js';

function AnswerActions({ thread, message }) {
  const { t } = useTranslation('messages');
  const { links } = useServices().platform;
  const openRoute = useOpenRoute();
  const { sourceUrl, screenLink, followUpQuestions } = message.details;
  // The assistant links to Messages when it recommends a professional.
  const routeName = screenLink?.route === 'Messages' ? 'Offices' : screenLink?.route;
  return (
    <>
      {Boolean(routeName || sourceUrl) && (
        <XStack flexWrap="wrap" gap="$sm" maxWidth="100%">
          {routeName && (
            <Button
              testID="screen-link"
              isCompact
              variant="secondary"
              borderColor="$primary"
              icon="arrow-right"
              label={t([`ai.links.${routeName}`, 'ai.links.other'])}
              onPress={() => openRoute(routeName, screenLink.params ?? {})}
            />
          )}
          {sourceUrl && (
            <Button
              role="link"
              isCompact
              variant="text"
              icon="external-link"
              label={t('ai.source')}
              onPress={() => links.openUrl(sourceUrl)}
            />
          )}
        </XStack>
      )}
      {message.id === thread.lastMessage.id && <SuggestedQuestions thread={thread} questions={followUpQuestions} />}
    </>
  );
}

function AcceptQuoteButton({ thread }) {
  const { t } = useTranslation('messages');
  const { canAccept, isAccepting, confirmQuote } = useQuoteAcceptance(thread);
  return (
    <Button
      testID="accept-quote"
      isCompact
      icon="check"
      label={t('quote.accept')}
      isDisabled={!canAccept}
      isLoading={isAccepting}
      onPress={confirmQuote}
    />
  );
}

function AssistantPhotoNote() {
  const { t } = useTranslation('messages');
  return (
    <Text variant="caption" textAlign="right" style={{ alignSelf: 'flex-end' }}>
      {t('ai.photoNote')}
    </Text>
  );
}

function AddDocumentButton({ caseId, docCode }) {
  const { t } = useTranslation('messages');
  const localize = useLocalizedText();
  const openRoute = useOpenRoute();
  const slot = useDocumentSlot(caseId, docCode);
  const caseRecord = useCase(caseId, ({ state, officeId }) => ({ state, officeId }));
  if (!caseRecord || !isCaseEditable(caseRecord)) {
    return null;
  }

  // Capture returns to the screen under it, from which an office's copy of the case is updated.
  function openCapture() {
    openRoute(caseRecord.officeId ? 'Send' : 'Documents', { caseId });
    if (slot) {
      openRoute('Capture', { caseId, docCode });
    }
  }

  const label = slot ? t('case:nextAction.addDocument', { name: localize(slot.name) }) : t('addDocument');
  return (
    <Button
      testID="add-requested-document"
      isCompact
      variant="secondary"
      borderColor="$primary"
      icon="camera"
      label={label}
      onPress={openCapture}
    />
  );
}

function DocumentRequestActions({ threadId, request }) {
  const { t } = useTranslation('messages');
  const { caseId, docCode } = request.details;
  const isAnswered = useChat(({ histories }) =>
    histories[threadId]?.some(
      ({ sequence, details }) =>
        sequence > request.sequence && details.caseId === caseId && details.addedDocCodes?.includes(docCode),
    ),
  );
  return isAnswered ? (
    <Chip tone="primary" icon="check" label={t('requestAnswered')} />
  ) : (
    <AddDocumentButton caseId={caseId} docCode={docCode ?? OTHER_DOCUMENTS.code} />
  );
}

/**
 * @param {import('../../../services/chat/createChatStore.js').Thread} thread
 * @param {import('../../../services/chat/createChatStore.js').Message} message
 * @returns {import('react').ReactNode} The account holder's buttons under `message`, or null.
 */
export function renderMessageActions(thread, message) {
  if (message.kind === 'answer') {
    return <AnswerActions thread={thread} message={message} />;
  }
  if (thread.kind === 'ai' && message.photoKey) {
    return <AssistantPhotoNote />;
  }
  if (thread.lockReason === 'consent_required') {
    return null;
  }
  if (message.kind === 'documentRequest') {
    return <DocumentRequestActions threadId={thread.id} request={message} />;
  }
  return message.id === thread.openQuoteId ? <AcceptQuoteButton thread={thread} /> : null;
}
