const COMPLETE_ACCOUNT = { scenarioName: 'renewal-engineer' };
const INCOMPLETE_ACCOUNT = {
  scenarioName: 'renewal-engineer',
  changeCase: (record) => ({
    ...record,
    answers: { ...record.answers, hasCriminalRecord: '', employerCorporateNumber: '2180301018771', hasArrears: 'yes' },
    documents: record.documents.filter(({ docCode }) => docCode !== 'face-photo'),
  }),
};

async function openReview({ page, navigate, account }) {
  await navigate('Review', { caseId: account.caseId });
  await page.getByTestId('thumbnail-0').waitFor();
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

export const scenes = [
  { name: 'ready', account: COMPLETE_ACCOUNT, prepare: openReview },
  { name: 'errors', account: INCOMPLETE_ACCOUNT, prepare: openReview },
  createReviewScene('confirm', INCOMPLETE_ACCOUNT, ({ page, t }) =>
    page.getByRole('button', { name: t('review:export.download') }),
  ),
  createReviewScene('passed', COMPLETE_ACCOUNT, ({ page }) => page.getByTestId('passed-rules')),
  createReviewScene('single-documents', COMPLETE_ACCOUNT, ({ page }) => page.getByTestId('single-documents')),
  createPreviewScene('preview', INCOMPLETE_ACCOUNT),
  createPreviewScene('preview-zoomed', COMPLETE_ACCOUNT, { zoomCount: 1 }),
  createPreviewScene('preview-checklist', COMPLETE_ACCOUNT, { entryId: 'checklist' }),
  createPreviewScene('preview-pdf', COMPLETE_ACCOUNT, { entryId: 'tax-certificates' }),
];
