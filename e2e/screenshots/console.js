import { createAdvisor } from '../../server/test/participants.js';
import { COMPLETE_CASE, createConversation, openSharedCase, openStaffThread } from '../support/offices.js';

/** Returns a scene's `prepareConsole`, which opens a case with an addition and a correction and then calls `interact`. */
function withOpenCase(interact) {
  return async ({ account, language }, harness) => {
    const fixture = await createConversation(harness, account);
    const { user, caseId } = fixture;
    await user.addPhoto(caseId, 'residence-card');
    await user.submitCase(caseId, fixture, { kind: 'addition' });
    await user.setAnswer(caseId, 'salary', '320000');
    await user.submitCase(caseId, fixture, { kind: 'correction' });
    const staffConsole = await openSharedCase(harness, fixture, language);
    await interact?.(staffConsole, fixture);
    return staffConsole;
  };
}

const preparations = {
  async 'sign-in'({ language }, harness) {
    const staffConsole = await harness.openConsole({ language });
    await staffConsole.page.getByRole('textbox').waitFor();
    return staffConsole;
  },
  async empty({ language }, harness) {
    const staffConsole = await harness.openConsole({ account: await createAdvisor(harness.server), language });
    await staffConsole.page.getByTestId('console-screen').waitFor();
    return staffConsole;
  },
  files: withOpenCase(),
  answers: withOpenCase(({ page }) => page.getByTestId('view-tab-answers').click()),
  check: withOpenCase(({ page }) => page.getByTestId('view-tab-check').click()),
  history: withOpenCase(({ page }) => page.getByTestId('view-tab-history').click()),
  viewer: withOpenCase(({ page }) => page.getByTestId('case-file').nth(1).click()),
  quote: withOpenCase(({ page }) => page.getByTestId('post-quote').click()),
  request: withOpenCase(({ page }) => page.getByTestId('request-document').click()),
  withdrawn: withOpenCase((staffConsole, fixture) => fixture.user.withdrawConsent(fixture)),
  thread: async ({ account, language }, harness) =>
    openStaffThread(harness, await createConversation(harness, account), language),
};

export const scenes = Object.entries(preparations).map(([name, prepareConsole]) => ({
  name,
  account: COMPLETE_CASE,
  prepareConsole,
}));
