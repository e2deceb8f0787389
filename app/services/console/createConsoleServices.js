import { createApiClient } from '../api/createApiClient.js';
import { downloadBytes } from '../api/downloadBytes.js';
import { createAuthService } from '../auth/createAuthService.js';
import { createChatService } from '../chat/createChatService.js';
import { createEnvironment, SYSTEM_CLOCK } from '../createEnvironment.js';
import { createQueryClient } from '../createQueryClient.js';
import { createPreferences } from '../preferences/createPreferences.js';

/**
 * @typedef {import('../createServices.js').Services} Services
 * @typedef {Pick<Services, 'platform' | 'clock' | 'api' | 'queryClient' | 'environment' | 'preferences' | 'auth'
 *   | 'chat' | 'start'> & { actions: Pick<Services['actions'], 'readDocumentBytes' | 'getDocumentUri'> }} ConsoleServices
 *   The documents passed to `actions` also have a `caseId`.
 */

export const SHARED_CASES_KEY = 'sharedCases';

const CASE_EVENT_NAMES = ['message:new', 'quote:new', 'case:progress', 'thread:changed', 'thread:removed'];

/**
 * Assembles the services of the staff console. Clients' data stays in memory, and is never stored in the browser.
 *
 * @param {Pick<Services, 'platform' | 'apiUrl'>} options
 * @returns {ConsoleServices}
 */
export function createConsoleServices({ platform, apiUrl }) {
  const { reportError } = platform.crashReports;
  const clock = SYSTEM_CLOCK;
  const queryClient = createQueryClient();
  const preferences = createPreferences(platform);
  const environment = createEnvironment({ platform, clock });
  const getToken = () => auth.getToken();
  const onUnauthorized = (error) => auth.handleUnauthorized(error).catch(reportError);
  const api = createApiClient({ apiUrl, getToken, onUnauthorized });
  const chat = createChatService({ platform, clock, api, environment, apiUrl, getToken, onUnauthorized });
  const auth = createAuthService({
    api,
    platform,
    clock,
    signInPath: '/auth/staff',
    getLanguage: () => preferences.store.getState().language,
    onSessionStart: chat.start,
    onSessionEnd() {
      chat.stop();
      queryClient.clear();
    },
  });

  const readDocumentBytes = ({ caseId, fileId }) => downloadBytes(api, `/shared-cases/${caseId}/files/${fileId}`);
  const getDocumentUri = async (document) => platform.temporaryFiles.writeJpeg(await readDocumentBytes(document));

  chat.addListener('connect', () => queryClient.invalidateQueries());
  for (const eventName of CASE_EVENT_NAMES) {
    chat.addListener(eventName, () => queryClient.invalidateQueries({ queryKey: [SHARED_CASES_KEY] }));
  }

  async function start() {
    await Promise.all([preferences.load(), environment.start()]).catch(reportError);
    await auth.restoreSession().catch(reportError);
  }

  const actions = { readDocumentBytes, getDocumentUri };
  return { platform, clock, api, queryClient, environment, preferences, auth, chat, actions, start };
}
