import { readFile } from 'node:fs/promises';
import { CASE_WITHOUT_DOCUMENTS, exhaustPhotoReads, openDocument, pickFiles, pressButton } from '../support/capture.js';
import { cancelCase, replaceDocument } from '../support/caseChanges.js';

const COMPLETE_CASE = { scenarioName: 'renewal-engineer' };
const CASE_WITH_OLD_CERTIFICATE = {
  ...COMPLETE_CASE,
  changeCase: replaceDocument('tax-certificates', [{ issuedOn: '2026-06-15' }]),
};
const CASE_WITH_MANY_PHOTOS = {
  ...COMPLETE_CASE,
  changeCase: replaceDocument('passport', [{}, { qualityIssues: ['dark', 'corner'] }, ...Array(18).fill({})]),
};
const CASE_WITH_CARD_FRONT = {
  ...COMPLETE_CASE,
  changeCase: (record) => ({
    ...record,
    documents: [record.documents.find(({ docCode }) => docCode === 'residence-card')],
  }),
};
const PDF_URL = new URL('../../test/scenarios/files/tax-certificates.pdf', import.meta.url);

const openList = ({ navigate, account }) => navigate('Documents', { caseId: account.caseId });

function defineDetailScene(name, account, docCode, interact) {
  return {
    name,
    account,
    async prepare(device, harness) {
      await openDocument(device, docCode);
      await interact?.(device, harness);
    },
  };
}

function defineFileRequestScene(name, handleFileRequest) {
  async function prepare(device) {
    await device.page.route('**/files/*', handleFileRequest);
    await openDocument(device, 'residence-card');
    await pressButton(device, 'capture:pages.cardFront');
  }
  return { name, account: COMPLETE_CASE, prepare };
}

function definePrintSheetScene(result) {
  const scene = defineDetailScene(`print-sheet-${result}`, COMPLETE_CASE, 'face-photo', async (device) => {
    await device.page.evaluate((value) => {
      globalThis.sorotta.services.platform.photoLibrary.savePhoto = async () => value;
    }, result);
    await pressButton(device, 'documents:printSheet.save');
    await device.page.getByText(device.t(`documents:printSheet.${result}`)).waitFor();
  });
  return { ...scene, isIsolated: true };
}

export const scenes = [
  { name: 'list-empty', account: CASE_WITHOUT_DOCUMENTS, prepare: openList },
  { name: 'list-complete', account: COMPLETE_CASE, prepare: openList },
  { name: 'list-to-bring', account: { scenarioName: 'sponsor-dependent' }, prepare: openList },
  {
    name: 'list-none-needed',
    account: { ...CASE_WITHOUT_DOCUMENTS, scenarioName: 'card-job-change' },
    prepare: openList,
  },
  {
    name: 'list-offline',
    account: CASE_WITH_OLD_CERTIFICATE,
    prepare: (device) => openList(device).then(() => device.setOffline(true)),
  },
  {
    name: 'list-read-only',
    account: COMPLETE_CASE,
    prepare: (device) => cancelCase(device).then(() => openList(device)),
  },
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
  defineDetailScene('card-front-only', CASE_WITH_CARD_FRONT, 'residence-card'),
  defineDetailScene('card-added', COMPLETE_CASE, 'residence-card'),
  defineDetailScene('card-offline', COMPLETE_CASE, 'residence-card', async ({ page, setOffline }) => {
    await page.getByTestId('file-list').locator('img').nth(1).waitFor({ state: 'attached' });
    await setOffline(true);
  }),
  defineDetailScene('file', COMPLETE_CASE, 'residence-card', (device) =>
    pressButton(device, 'capture:pages.cardFront'),
  ),
  defineDetailScene('file-pdf', COMPLETE_CASE, 'tax-certificates', ({ page }) =>
    page.getByTestId('file-list').getByRole('button').click(),
  ),
  defineDetailScene('file-delete', COMPLETE_CASE, 'residence-card', async (device) => {
    await pressButton(device, 'capture:pages.cardFront');
    await pressButton(device, 'common:delete');
  }),
  defineFileRequestScene('file-loading', () => {}),
  defineFileRequestScene('file-not-downloaded', (route) => route.abort()),
  defineDetailScene('many-photos', CASE_WITH_MANY_PHOTOS, 'passport'),
  defineDetailScene('expired', CASE_WITH_OLD_CERTIFICATE, 'tax-certificates'),
  defineDetailScene('quota-used-up', COMPLETE_CASE, 'residence-card', exhaustPhotoReads),
  defineDetailScene('read-only', COMPLETE_CASE, 'passport', cancelCase),
  defineDetailScene('face-photo', COMPLETE_CASE, 'face-photo'),
  definePrintSheetScene('saved'),
  definePrintSheetScene('denied'),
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
