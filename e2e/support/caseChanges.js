import { randomUUID } from 'node:crypto';

/** Cancels the account's case on `device`, which makes it read-only. */
export async function cancelCase({ page, synchronize, account }) {
  await synchronize();
  await page.evaluate((id) => globalThis.sorotta.services.actions.changeCaseState(id, 'cancelled'), account.caseId);
}

/** Returns a `changeCase` that replaces the document of `docCode` with one copy for each entry of `changesList`. */
export function replaceDocument(docCode, changesList) {
  const createCopies = (document) =>
    changesList.map((changes, position) => ({ ...document, id: randomUUID(), position, ...changes }));
  return (record) => ({
    ...record,
    documents: record.documents.flatMap((document) =>
      document.docCode === docCode ? createCopies(document) : document,
    ),
  });
}
