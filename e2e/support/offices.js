import { randomUUID } from 'node:crypto';
import { DEMO_STAFF_EMAILS } from '../../server/dev/demo/offices.js';
import { insertStaff } from '../../server/src/staff/queries.js';
import { createUser } from '../../server/test/participants.js';
import { SAMPLE_CONVERSATIONS } from './sampleConversations.js';

export const COMPLETE_CASE = { scenarioName: 'renewal-engineer' };

export const CASE_WITHOUT_PASSPORT = {
  ...COMPLETE_CASE,
  changeCase: (record) => ({ ...record, documents: record.documents.filter(({ docCode }) => docCode !== 'passport') }),
};

/** Gives consent to the first office of `licenseType`. Returns API clients of the account and of new staff there. */
export async function consentToOffice({ server }, account, licenseType = 'inHouse') {
  const user = await createUser(server, account.email);
  const { offices } = (await user.get('/offices')).body;
  const { id: officeId } = offices.find((office) => office.licenseType === licenseType);
  const email = `${randomUUID()}.${DEMO_STAFF_EMAILS.inHouse}`;
  await insertStaff(server.services.database, { name: 'Misaki Sato', email, language: 'ja', officeId });
  const staff = await server.signInStaff(email);
  const { id: threadId } = await user.grantConsent({ officeId });
  return { user, staff, threadId, officeId, caseId: account.caseId };
}

export async function sendSet(harness, account, licenseType) {
  const fixture = await consentToOffice(harness, account, licenseType);
  await fixture.user.submitCase(account.caseId, fixture);
  return fixture;
}

export async function postMilestones({ staff, caseId }, ...milestones) {
  for (const milestone of milestones) {
    await staff.post(`/shared-cases/${caseId}/milestones`, milestone);
  }
}

export async function openThread({ page, navigate }, kind) {
  await navigate('Tabs', { screen: 'Messages' });
  await page.getByTestId(`thread-row-${kind}`).last().click();
  await page.getByTestId('message-input').last().waitFor();
}

/** Sends `text` from the open thread, and waits until the server has stored it. */
export async function sendText({ page }, text) {
  await page.getByTestId('message-input').last().fill(text);
  await page.getByTestId('send-message').last().click();
  await page.getByTestId('message-outgoing').last().waitFor({ state: 'detached' });
  await page.getByTestId('message-text').filter({ hasText: text }).last().waitFor();
}

export async function openSharedCase(harness, { staff, caseId }, language) {
  const staffConsole = await harness.openConsole({ account: staff, language });
  await staffConsole.page.getByTestId(`inbox-case-${caseId}`).click();
  await staffConsole.page.getByTestId('shared-case').waitFor();
  return staffConsole;
}

export async function openStaffThread(harness, { staff, threadId }, language) {
  const staffConsole = await harness.openConsole({ account: staff, language });
  await staffConsole.page.getByTestId('inbox-tab-threads').click();
  await staffConsole.page.getByTestId(`inbox-thread-${threadId}`).click();
  await staffConsole.page.getByTestId('message-input').waitFor();
  return staffConsole;
}

/** A sent case with a conversation: three questions, a reply, a receipt, a requested document and an open quote. */
export async function createConversation(harness, { account, language }, licenseType) {
  const texts = SAMPLE_CONVERSATIONS[language];
  const fixture = await sendSet(harness, account, licenseType);
  const { user, staff, threadId, caseId } = fixture;
  for (const text of texts.questions) {
    await user.sendMessage(threadId, text);
  }
  await postMilestones(fixture, { state: 'received' });
  await staff.post(`/shared-cases/${caseId}/document-requests`, {
    messageId: randomUUID(),
    docCode: 'residence-card',
    text: texts.documentRequest,
  });
  const quote = { messageId: randomUUID(), quoteJpy: 27_500, text: texts.quote };
  await staff.post(`/threads/${threadId}/quotes`, quote);
  return { ...fixture, quoteId: quote.messageId };
}
