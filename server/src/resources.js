import { registerAccountExportHandlers } from './account-export/handlers.js';
import { registerAccountHandlers } from './account/handlers.js';
import { registerBlankHandlers } from './blanks/handlers.js';
import { registerFileHandlers } from './files/handlers.js';
import { registerHealthHandlers } from './health/handlers.js';
import { registerMessageHandlers } from './messages/handlers.js';
import { registerOfficeHandlers } from './offices/handlers.js';
import { registerPhotoReadHandlers } from './photo-reads/handlers.js';
import { registerSessionHandlers } from './sessions/handlers.js';
import { registerSharedCaseHandlers } from './shared-cases/handlers.js';
import { registerSignInHandlers } from './sign-in/handlers.js';
import { registerStaffHandlers } from './staff/handlers.js';
import { registerSubmissionHandlers } from './submissions/handlers.js';
import { registerSyncHandlers } from './sync/handlers.js';
import { registerThreadHandlers } from './threads/handlers.js';

/**
 * Registers the handlers of every resource. A registration only stores `services`; it calls none of them.
 *
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('./createServices.js').Services} services
 */
export function registerResources(app, services) {
  registerHealthHandlers(app, services);
  registerSignInHandlers(app, services);
  registerSessionHandlers(app, services);
  registerAccountHandlers(app, services);
  registerBlankHandlers(app, services);
  registerFileHandlers(app, services);
  registerPhotoReadHandlers(app, services);
  registerSyncHandlers(app, services);
  registerAccountExportHandlers(app, services);
  registerOfficeHandlers(app, services);
  registerThreadHandlers(app, services);
  registerMessageHandlers(app, services);
  registerSubmissionHandlers(app, services);
  registerSharedCaseHandlers(app, services);
  registerStaffHandlers(app, services);
}
