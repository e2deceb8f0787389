import { readFile } from '../files/storedFiles.js';
import { insertFileAccess } from './queries.js';

/**
 * Reads a file that the caller has authorised for `session`. A staff member's access is recorded first.
 *
 * @param {import('../createServices.js').Services} services
 * @param {import('../sessions/queries.js').Session} session
 * @param {{ accountId: string, fileId: string, caseId?: string }} selector
 * @returns {ReturnType<typeof readFile>}
 */
export async function readFileAs(services, { staffId }, selector) {
  if (staffId) {
    await insertFileAccess(services.database, { ...selector, staffId, accessedAt: services.clock.now() });
  }
  return readFile(services, selector);
}
