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
  { name: 'resume', account: { scenarioName: 'renewal-engineer-dispatched' }, prepare: openRoute('Letters') },
  { name: 'translations', account: translatedVisit, prepare: openRoute('Letters') },
  { name: 'reason-empty', account: { scenarioName: 'renewal-engineer' }, prepare: openRoute('ReasonLetter') },
  { name: 'reason', account: { scenarioName: 'renewal-engineer-dispatched' }, prepare: openRoute('ReasonLetter') },
  {
    name: 'translation',
    account: translatedVisit,
    prepare: openRoute('Translation', { docCode: 'kinship-certificate' }),
  },
];
