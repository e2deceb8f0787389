import { DEMO_STAFF_EMAILS } from '../../server/dev/demo/offices.js';
import { createAdvisor } from '../../server/test/participants.js';
import {
  COMPLETE_CASE,
  consentToOffice,
  createConversation,
  openSharedCase,
  openStaffThread,
  postMilestones,
  sendSet,
} from '../support/offices.js';
import { abortRequests, stallRequests } from '../support/requestFaults.js';

// No other area sends a case to this office, so its inbox is the same in every scene.
const LICENSE_TYPE = 'lawyer';
const OTHER_CLIENTS = {
  'permanent-work': [{ state: 'received' }, { state: 'filed' }, { state: 'decided', outcome: 'granted' }],
  'change-engineer': [{ state: 'received' }, { state: 'filed' }],
  'sponsor-spouse': [],
};

let previousFixture;

async function seedOtherClients(harness) {
  for (const [scenarioName, milestones] of Object.entries(OTHER_CLIENTS)) {
    const account = await harness.createAccount({ scenarioName });
    await postMilestones(await sendSet(harness, account, LICENSE_TYPE), ...milestones);
  }
}

/** Replaces the previous scene's client in the inbox with the one that `createFixture` returns. */
async function replaceClient(harness, createFixture) {
  await (previousFixture ? previousFixture.user.withdrawConsent(previousFixture) : seedOtherClients(harness));
  previousFixture = await createFixture();
  return previousFixture;
}

const addConversation = (harness, applicant) =>
  replaceClient(harness, () => createConversation(harness, applicant, LICENSE_TYPE));

/** Returns a scene's `prepareConsole`, which opens a case with an addition and a correction and then calls `interact`. */
function withOpenCase(interact) {
  return async (applicant, harness) => {
    const fixture = await addConversation(harness, applicant);
    const { user, caseId } = fixture;
    for (const docCode of ['residence-card', 'passport', 'passport']) {
      await user.addPhoto(caseId, docCode);
    }
    await user.submitCase(caseId, fixture, { kind: 'addition' });
    await user.setAnswer(caseId, 'salary', '320000');
    await user.submitCase(caseId, fixture, { kind: 'correction' });
    const staffConsole = await openSharedCase(harness, fixture, applicant.language);
    await interact?.(staffConsole, fixture);
    return staffConsole;
  };
}

/** Returns a scene's `prepareConsole`, which opens the console of an advisor with no client and then calls `interact`. */
function withEmptyInbox(interact) {
  return async ({ language }, harness) => {
    const staffConsole = await harness.openConsole({ account: await createAdvisor(harness.server), language });
    await staffConsole.page.getByTestId('console-screen').waitFor();
    await interact?.(staffConsole);
    return staffConsole;
  };
}

function withSignIn(email) {
  return async ({ language }, harness) => {
    const staffConsole = await harness.openConsole({ language });
    await staffConsole.page.getByRole('textbox').fill(email);
    await staffConsole.page.keyboard.press('Enter');
    return staffConsole;
  };
}

const withInboxFault = (injectFault) =>
  withEmptyInbox(async (staffConsole) => {
    await injectFault(staffConsole, '**/shared-cases?*');
    await staffConsole.page.reload();
    await staffConsole.page.getByTestId('console-screen').waitFor();
  });

const withCaseFault = (injectFault) =>
  withOpenCase(async (staffConsole, { caseId }) => {
    await injectFault(staffConsole, /\/(shared-cases\/|threads)/);
    await staffConsole.page.reload();
    await staffConsole.page.getByTestId(`inbox-case-${caseId}`).click();
  });

const withOpenFile = (injectFault) =>
  withOpenCase(async (staffConsole) => {
    await injectFault?.(staffConsole, '**/shared-cases/*/files/*');
    await staffConsole.page.getByTestId('case-file').nth(3).click();
  });

const preparations = {
  'sign-in': withSignIn(''),
  'sign-in-error': withSignIn('office@'),
  'sign-in-code': withSignIn(DEMO_STAFF_EMAILS.inHouse),
  empty: withEmptyInbox(),
  'no-threads': withEmptyInbox(({ page }) => page.getByTestId('inbox-tab-threads').click()),
  'no-matches': withEmptyInbox(({ page }) => page.getByRole('textbox').fill('Tamang')),
  'inbox-loading': withInboxFault(stallRequests),
  'inbox-error': withInboxFault(abortRequests),
  'case-loading': withCaseFault(stallRequests),
  'case-error': withCaseFault(abortRequests),
  files: withOpenCase(),
  answers: withOpenCase(({ page }) => page.getByTestId('view-tab-answers').click()),
  check: withOpenCase(({ page }) => page.getByTestId('view-tab-check').click()),
  'check-findings': withOpenCase(async ({ page }, { user, caseId, officeId }) => {
    await user.setAnswer(caseId, 'salary', '3840000');
    await user.setAnswer(caseId, 'maritalStatus', 'single');
    await user.submitCase(caseId, { officeId }, { kind: 'correction' });
    await page.getByTestId('view-tab-check').click();
    await page.getByTestId('case-findings').waitFor();
  }),
  history: withOpenCase(({ page }) => page.getByTestId('view-tab-history').click()),
  viewer: withOpenFile(),
  'viewer-loading': withOpenFile(stallRequests),
  'viewer-error': withOpenFile(abortRequests),
  quote: withOpenCase(({ page }) => page.getByTestId('post-quote').click()),
  request: withOpenCase(({ page }) => page.getByTestId('request-document').click()),
  'mark-filed': withOpenCase(({ page }) => page.getByTestId('mark-filed').click()),
  'mark-decided': withOpenCase(async ({ page }, fixture) => {
    await postMilestones(fixture, { state: 'filed' });
    await page.getByTestId('mark-decided').click();
  }),
  offline: withOpenCase(async ({ waitForRequests, setOffline }) => {
    await waitForRequests();
    await setOffline(true);
  }),
  withdrawn: withOpenCase((staffConsole, fixture) => fixture.user.withdrawConsent(fixture)),
  thread: async (applicant, harness) =>
    openStaffThread(harness, await addConversation(harness, applicant), applicant.language),
  async 'thread-empty'({ account, language }, harness) {
    const fixture = await replaceClient(harness, () => consentToOffice(harness, account, LICENSE_TYPE));
    return openStaffThread(harness, fixture, language);
  },
};

export const scenes = Object.entries(preparations).map(([name, prepareConsole]) => ({
  name,
  account: COMPLETE_CASE,
  prepareConsole,
}));
