import { describeAccount } from '../account/describeAccount.js';
import { listFileAccesses } from '../file-accesses/queries.js';
import { listFiles } from '../files/queries.js';
import { fileSchema } from '../files/routes.js';
import { listMessages } from '../messages/queries.js';
import { listSessions } from '../sessions/queries.js';
import { listSnapshots, listSubmissions } from '../submissions/queries.js';
import { loadAccountRecords } from '../sync/accountRecords.js';
import { describeThread } from '../threads/describeThread.js';
import { listThreads } from '../threads/queries.js';
import { exportAccountRoute } from './routes.js';

async function exportThread(services, thread) {
  const range = { threadId: thread.id, firstSequence: 1, lastSequence: thread.lastSequence };
  return {
    ...(await describeThread(services, thread, 'user')),
    messages: await listMessages(services.database, range),
  };
}

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerAccountExportHandlers(app, services) {
  const { database, clock } = services;

  app.openapi(exportAccountRoute, async (context) => {
    const session = context.get('session');
    const { accountId } = session;
    const now = clock.now();
    const threads = await listThreads(database, session);
    return context.json({
      account: await describeAccount(database, accountId, now),
      ...(await loadAccountRecords(database, accountId)),
      snapshots: await listSnapshots(database, accountId),
      submissions: await listSubmissions(database, { accountId }),
      threads: await Promise.all(threads.map((thread) => exportThread(services, thread))),
      files: (await listFiles(database, accountId)).map((file) => fileSchema.parse(file)),
      fileAccesses: await listFileAccesses(database, accountId),
      sessions: await listSessions(database, { session, now }),
    });
  });
}
