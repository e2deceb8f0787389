import { randomUUID } from 'node:crypto';

/** Cancels the device's case, which makes it read-only. */
export function cancelCase({ page, account }) {
  return page.evaluate(
    (caseId) => globalThis.sorotta.services.actions.changeCaseState(caseId, 'cancelled'),
    account.caseId,
  );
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
