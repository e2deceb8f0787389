import { finished } from 'node:stream';
import { insertFileAccess } from '../file-accesses/queries.js';
import { createNotFoundError } from '../http/ApiError.js';
import { respondWithFile } from '../http/respondWithFile.js';
import { findFile } from './queries.js';

/**
 * Responds with a file that the caller has authorised for the context's session, or throws a 404 error.
 * A staff member's access is recorded before any byte is sent.
 *
 * @param {import('../createServices.js').Services} services
 * @param {import('hono').Context} context
 * @param {{ accountId: string, fileId: string, caseId?: string }} selector
 * @returns {Promise<Response>}
 */
export async function respondWithStoredFile(services, context, selector) {
  const { database, fileStorage, downloadLimiter, clock, logger } = services;
  const { id: sessionId, staffId } = context.get('session');
  const { accountId, fileId } = selector;
  const file = await findFile(database, accountId, fileId);
  if (!file) {
    throw createNotFoundError('fileId', fileId);
  }

  // The bytes stay in memory until the client has received them or has disconnected.
  finished(context.env.outgoing, downloadLimiter.reserveBytes(sessionId, file.byteCount));
  const bytes = await fileStorage.readObject(file.storageKey);
  if (!bytes) {
    logger.error({ storageKey: file.storageKey }, 'stored file is missing');
    throw createNotFoundError('fileId', fileId);
  }
  if (staffId) {
    await insertFileAccess(database, { ...selector, staffId, accessedAt: clock.now() });
  }
  return respondWithFile(context, { bytes, mime: file.mime });
}
