/** Cancels the account's case on `device`, which makes it read-only. */
export async function cancelCase({ page, synchronize, account }) {
  await synchronize();
  await page.evaluate((id) => globalThis.sorotta.services.actions.changeCaseState(id, 'cancelled'), account.caseId);
}
