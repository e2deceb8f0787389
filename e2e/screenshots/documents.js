import { readFile } from 'node:fs/promises';
import { CASE_WITHOUT_DOCUMENTS, openDocument, pickFiles, pressButton } from '../support/capture.js';

const COMPLETE_CASE = { scenarioName: 'renewal-engineer' };
const PDF_URL = new URL('../../test/scenarios/files/tax-certificates.pdf', import.meta.url);

const openList = ({ navigate, account }) => navigate('Documents', { caseId: account.caseId });

function defineDetailScene(name, account, docCode, interact) {
  return {
    name,
    account,
    async prepare(device) {
      await openDocument(device, docCode);
      await interact?.(device);
    },
  };
}

export const scenes = [
  { name: 'list-empty', account: CASE_WITHOUT_DOCUMENTS, prepare: openList },
  { name: 'list-complete', account: COMPLETE_CASE, prepare: openList },
  defineDetailScene('missing', CASE_WITHOUT_DOCUMENTS, 'tax-certificates'),
  defineDetailScene('waived', CASE_WITHOUT_DOCUMENTS, 'tax-certificates', ({ page }) =>
    page.getByRole('switch').click(),
  ),
  defineDetailScene('alternatives', CASE_WITHOUT_DOCUMENTS, 'category-proof'),
  defineDetailScene('sample', CASE_WITHOUT_DOCUMENTS, 'tax-certificates', (device) =>
    pressButton(device, 'documents:sample.enlarge'),
  ),
  defineDetailScene('refused-files', CASE_WITHOUT_DOCUMENTS, 'passport', async ({ page }) => {
    await pickFiles(page, { 'Hộ chiếu.pdf': [], 'scan.pdf': (await readFile(PDF_URL)).subarray(0, 400) });
    await page.getByRole('alert').first().waitFor();
  }),
  defineDetailScene('pdf-confirmation', CASE_WITHOUT_DOCUMENTS, 'residence-card', async ({ page, t }) => {
    await pickFiles(page, { '在留カード.pdf': await readFile(PDF_URL) });
    await page.getByText(t('capture:myNumber.pdfTitle')).waitFor();
  }),
  defineDetailScene('pdf-added', COMPLETE_CASE, 'tax-certificates'),
  defineDetailScene('card-added', COMPLETE_CASE, 'residence-card'),
  defineDetailScene('card-offline', COMPLETE_CASE, 'residence-card', (device) => device.setOffline(true)),
  defineDetailScene('file', COMPLETE_CASE, 'residence-card', (device) =>
    pressButton(device, 'capture:pages.cardFront'),
  ),
  defineDetailScene('face-photo', COMPLETE_CASE, 'face-photo'),
  {
    name: 'reuse',
    account: COMPLETE_CASE,
    async prepare({ page, account, navigate, synchronize }) {
      await synchronize();
      const caseId = await page.evaluate(
        (memberId) => globalThis.sorotta.services.actions.createCase({ procedureCode: 'renewal-engineer', memberId }),
        account.members[0].id,
      );
      await navigate('DocumentDetail', { caseId, docCode: 'passport' });
    },
  },
];
