import { randomBytes } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import { BYTES_PER_MEGABYTE } from '@sorotta/domain/limits.js';
import { openDocument, pickFiles, pressButton } from '../support/capture.js';

const COMPLETE_ACCOUNT = { scenarioName: 'renewal-engineer' };
const NEW_ACCOUNT = { ...COMPLETE_ACCOUNT, changeCase: (record) => ({ ...record, answers: {}, documents: [] }) };
const INCOMPLETE_ACCOUNT = {
  scenarioName: 'renewal-engineer',
  changeCase: (record) => ({
    ...record,
    answers: { ...record.answers, hasCriminalRecord: '', employerCorporateNumber: '2180301018771', hasArrears: 'yes' },
    documents: record.documents.filter(({ docCode }) => docCode !== 'face-photo'),
  }),
};
const LARGE_PDF_BYTE_COUNT = Math.round(24.9 * BYTES_PER_MEGABYTE);

async function openReview({ page, navigate, account }) {
  await navigate('Review', { caseId: account.caseId });
  await page.getByTestId('thumbnail-0').waitFor();
}

/** Adds a PDF just under the limit of one file, which takes the whole set over the online system's. */
async function openOversizedSet(device) {
  const { page, t } = device;
  const pdf = await PDFDocument.create();
  pdf.addPage();
  pdf.context.register(pdf.context.stream(randomBytes(LARGE_PDF_BYTE_COUNT)));
  await openDocument(device, 'category-proof');
  await pickFiles(page, { 'scan.pdf': await pdf.save() });
  await page.getByTestId('file-list').getByText('scan.pdf').waitFor();
  await openReview(device);
  await page.getByText(t('review:copy.overOnlineLimit', { limit: 25 })).scrollIntoViewIfNeeded();
}

function createReviewScene(name, account, getLocator) {
  async function prepare(device) {
    await openReview(device);
    await getLocator(device).click();
  }
  return { name, account, prepare };
}

function createPreviewScene(name, account, { entryId, zoomCount = 0 } = {}) {
  async function prepare({ page, t, navigate, account: { caseId } }) {
    await navigate('Preview', { caseId, entryId });
    await page.getByRole('button', { name: t('review:preview.next') }).waitFor();
    for (let count = 0; count < zoomCount; count += 1) {
      await page.getByRole('button', { name: t('review:preview.zoomIn') }).click();
    }
  }
  return { name, account, prepare };
}

/** Opens `routeName` with an exporter whose layout fails or never ends. Signing out removes it from the query cache. */
function createLayoutScene(name, routeName, { shouldFail }) {
  async function prepare({ page, t, navigate, account, errors }) {
    await page.evaluate((isRejected) => {
      const layoutSet = () => (isRejected ? Promise.reject(new Error('layout failed')) : new Promise(() => {}));
      globalThis.sorotta.services.queryClient.setQueryData(['exporter'], { layoutSet });
    }, shouldFail);
    await navigate(routeName, { caseId: account.caseId });
    if (shouldFail) {
      await page.getByText(t('review:preview.failed')).waitFor();
      // The app reports the injected error.
      errors.pop();
    }
  }
  return { name, account: COMPLETE_ACCOUNT, prepare };
}

function createDownloadScene(name, handleFileRequest, getLocator) {
  async function prepare(device) {
    await openReview(device);
    await device.page.route('**/files/*', handleFileRequest);
    await pressButton(device, 'review:export.download');
    await getLocator(device).waitFor();
  }
  return { name, account: COMPLETE_ACCOUNT, prepare };
}

export const scenes = [
  createLayoutScene('loading', 'Review', { shouldFail: false }),
  createLayoutScene('layout-failed', 'Review', { shouldFail: true }),
  { name: 'ready', account: COMPLETE_ACCOUNT, prepare: openReview },
  { name: 'errors', account: INCOMPLETE_ACCOUNT, prepare: openReview },
  { name: 'new-case', account: NEW_ACCOUNT, prepare: openReview },
  { name: 'official-forms', account: { scenarioName: 'change-spouse' }, prepare: openReview },
  createDownloadScene(
    'downloading',
    () => {},
    ({ page }) => page.getByTestId('review-screen').getByRole('progressbar'),
  ),
  createDownloadScene(
    'download-failed',
    (route) => route.abort(),
    ({ page, t }) => page.getByText(t('review:export.fileUnavailable')),
  ),
  createReviewScene('confirm', INCOMPLETE_ACCOUNT, ({ page, t }) =>
    page.getByRole('button', { name: t('review:export.download') }),
  ),
  { name: 'over-online-limit', account: COMPLETE_ACCOUNT, prepare: openOversizedSet, isIsolated: true },
  createReviewScene('passed', COMPLETE_ACCOUNT, ({ page }) => page.getByTestId('passed-rules')),
  createReviewScene('single-documents', COMPLETE_ACCOUNT, ({ page }) => page.getByTestId('single-documents')),
  createLayoutScene('preview-loading', 'Preview', { shouldFail: false }),
  createLayoutScene('preview-failed', 'Preview', { shouldFail: true }),
  createPreviewScene('preview', INCOMPLETE_ACCOUNT),
  createPreviewScene('preview-zoomed', COMPLETE_ACCOUNT, { zoomCount: 1 }),
  createPreviewScene('preview-checklist', COMPLETE_ACCOUNT, { entryId: 'checklist' }),
  createPreviewScene('preview-photo', COMPLETE_ACCOUNT, { entryId: 'residence-card' }),
  createPreviewScene('preview-pdf', COMPLETE_ACCOUNT, { entryId: 'tax-certificates' }),
];
