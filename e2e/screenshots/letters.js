import { cancelCase } from '../support/caseChanges.js';

const TRANSLATION_ANSWERS = {
  'documents.kinship-certificate.translationMethod': 'inApp',
  'documents.kinship-certificate.certificateType': 'birth',
};

const openRoute =
  (routeName, params) =>
  ({ navigate, account }) =>
    navigate(routeName, { caseId: account.caseId, ...params });

const translatedVisit = {
  scenarioName: 'family-visit',
  changeCase: (record) => ({ ...record, answers: { ...record.answers, ...TRANSLATION_ANSWERS } }),
};

const dispatchedAccount = { scenarioName: 'renewal-engineer-dispatched' };

async function editParagraph(device) {
  await openRoute('ReasonLetter')(device);
  await device.page
    .getByRole('button', { name: device.t('letters:reason.edit') })
    .first()
    .click();
  await device.page.getByRole('textbox').first().fill('私は、2020年3月14日に就職のため来日いたしました。');
}

export const scenes = [
  {
    name: 'list',
    account: {
      scenarioName: 'renewal-engineer',
      changeCase: (record) => ({
        ...record,
        documents: [],
        answers: { ...record.answers, isEmployerFilling: 'yes', 'documents.tax-certificates.isUnavailable': 'yes' },
      }),
    },
    prepare: openRoute('Letters'),
  },
  { name: 'reason-only', account: { scenarioName: 'card-address-notice' }, prepare: openRoute('Letters') },
  { name: 'resume', account: dispatchedAccount, prepare: openRoute('Letters') },
  { name: 'translations', account: translatedVisit, prepare: openRoute('Letters') },
  { name: 'reason-empty', account: { scenarioName: 'renewal-engineer' }, prepare: openRoute('ReasonLetter') },
  { name: 'reason', account: dispatchedAccount, prepare: openRoute('ReasonLetter') },
  { name: 'reason-edited', account: dispatchedAccount, prepare: editParagraph },
  {
    name: 'confirm-restore',
    account: dispatchedAccount,
    async prepare(device) {
      await editParagraph(device);
      await device.page
        .getByRole('button', { name: device.t('letters:reason.restore.action') })
        .first()
        .click();
    },
  },
  {
    name: 'read-only',
    account: dispatchedAccount,
    async prepare(device) {
      await cancelCase(device);
      await openRoute('ReasonLetter')(device);
    },
  },
  {
    name: 'translation',
    account: translatedVisit,
    prepare: openRoute('Translation', { docCode: 'kinship-certificate' }),
  },
];
