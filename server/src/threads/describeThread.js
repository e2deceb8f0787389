import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { getUserPermissions } from './permissions.js';

/**
 * Returns `thread` as `side` sees it.
 *
 * @param {import('../createServices.js').Services} services
 * @param {import('./queries.js').ThreadRow} thread
 * @param {import('./access.js').Side} side
 * @returns {Promise<import('./schemas.js').Thread>}
 */
export async function describeThread({ database, clock }, thread, side) {
  const { id, kind, office, consentAt, openQuoteId, hasAcceptedQuote, sharedCaseIds, caseProgress, lastMessage } =
    thread;
  const isCaseVisible = side === 'user' || sharedCaseIds.includes(caseProgress?.caseId);
  return {
    id,
    kind,
    office,
    client: { name: thread.holderNames && getFullName(thread.holderNames), language: thread.language },
    consentAt,
    ...(await getUserPermissions(database, thread, clock.now())),
    openQuoteId,
    hasAcceptedQuote,
    caseProgress: isCaseVisible ? caseProgress : null,
    sharedCaseIds,
    unreadCount: thread[`${side}UnreadCount`],
    lastMessage: lastMessage && { ...lastMessage, sentAt: new Date(lastMessage.sentAt) },
  };
}
