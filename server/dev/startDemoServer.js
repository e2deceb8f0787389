import { DEMO_FAMILY_EMAIL, seedDemoFamily } from './demo/family.js';
import { DEMO_STAFF_EMAILS } from './demo/offices.js';
import { loadDevEnvironment } from './loadDevEnvironment.js';
import { startDevServer } from './startDevServer.js';

function printMail({ to, code, subject }) {
  console.log(code ? `Code for ${to}: ${code}` : `Mail to ${to}: ${subject}`);
}

/**
 * Starts the dev server on the persistent development database, with demo data. It prints each code that it sends.
 *
 * @param {Record<string, string | undefined>} environment
 * @returns {Promise<import('./startDevServer.js').DevServer & { instructions: string }>}
 */
export async function startDemoServer(environment) {
  const server = await startDevServer({ environment: await loadDevEnvironment(environment), onMail: printMail });
  await seedDemoFamily(server.services);
  const instructions = [
    `  API          ${server.url}`,
    `  Mail inbox   ${server.inbox.pageUrl}`,
    '',
    `  Sign in as ${DEMO_FAMILY_EMAIL} for a family with two cases. Any other address or phone number starts empty.`,
    '  Each sign-in code is printed here and listed in the inbox.',
    `  Console logins: ${DEMO_STAFF_EMAILS.inHouse}, ${DEMO_STAFF_EMAILS.lawyer}, ${DEMO_STAFF_EMAILS.advisor}`,
  ].join('\n');
  return { ...server, instructions };
}
