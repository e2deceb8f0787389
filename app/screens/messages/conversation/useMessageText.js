import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { formatAmount } from '@sorotta/domain/fields/formatValue.js';
import { getProcedure } from '@sorotta/domain/procedures/index.js';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/**
 * @typedef {import('../../../services/chat/createChatStore.js').Message} Message
 * @typedef {{ icon: string, tone: string, title: string, subtitle?: string }} EventDescription
 */

function getProcedureTitle({ procedureCode }, language) {
  return getProcedure(procedureCode).title[language];
}

function getDocumentName({ procedureCode, docCode }, language) {
  const templateCode = docCode?.split(':')[0];
  return getProcedure(procedureCode).documents.find(({ code }) => code === templateCode)?.name[language];
}

const EVENT_DESCRIBERS = {
  quote: ({ quoteJpy }, t, language) => ({
    icon: 'japanese-yen',
    tone: 'accent',
    title: t('events.quote', { amount: formatAmount(quoteJpy, language) }),
  }),
  quoteAccepted: (message, t) => ({ icon: 'handshake', tone: 'primary', title: t('events.quoteAccepted') }),
  caseShared: ({ details }, t, language) => ({
    icon: 'files',
    tone: 'info',
    title: t('events.caseShared'),
    subtitle: getProcedureTitle(details, language),
  }),
  submission: ({ details }, t, language) => ({
    icon: 'send',
    tone: 'primary',
    title: t(`events.submission.${details.submissionKind}`, { count: details.fileCount }),
    subtitle: getProcedureTitle(details, language),
  }),
  milestone: ({ details }, t, language) => ({
    icon: 'flag',
    tone: details.outcome === 'denied' ? 'neutral' : 'primary',
    title: t(`send:milestones.${details.outcome ?? details.state}`),
    subtitle: getProcedureTitle(details, language),
  }),
  documentRequest: ({ details }, t, language) => ({
    icon: 'file-plus',
    tone: 'warning',
    title: t('events.documentRequest'),
    subtitle: getDocumentName(details, language),
  }),
};

/**
 * @returns {{ describeEvent(message: Message): EventDescription | undefined, summarizeMessage(message: Message): string,
 *   formatDateTime(instant: string | number): string, formatShortTime(instant: string): string }} `describeEvent`
 *   returns undefined for a message that a person or the assistant wrote. Times are in the device's time zone.
 */
export function useMessageText() {
  const { t } = useTranslation('messages');
  const language = useLanguage();
  const { clock } = useServices();

  const describeEvent = (message) => EVENT_DESCRIBERS[message.kind]?.(message, t, language);
  const isToday = (instant) => dayjs(instant).isSame(clock.now(), 'day');
  const formatTime = (instant) => dayjs(instant).format('H:mm');
  const formatDay = (instant) => formatDate(dayjs(instant).format('YYYY-MM-DD'), language);

  return {
    describeEvent,
    summarizeMessage: (message) =>
      describeEvent(message)?.title ?? (message.text.replace(/\s+/g, ' ') || t('photo.label')),
    formatDateTime: (instant) => `${isToday(instant) ? t('today') : formatDay(instant)} ${formatTime(instant)}`,
    formatShortTime: (instant) => (isToday(instant) ? formatTime(instant) : formatDay(instant)),
  };
}
