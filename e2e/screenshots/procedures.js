// The generic screens with the content of procedures that differ most from the engineer renewal.

function createScene(name, scenarioName, routeName, params) {
  return {
    name,
    account: { scenarioName },
    prepare: ({ navigate, account }) => navigate(routeName, { caseId: account.caseId, ...params }),
  };
}

const createFormScene = (name, scenarioName, fieldKey) => createScene(name, scenarioName, 'Form', { fieldKey });
const createGuideScene = (procedureCode) =>
  createScene(`${procedureCode}-guide`, procedureCode, 'Guide', { procedureCode });

export const scenes = [
  createGuideScene('card-job-change'),
  createGuideScene('card-address-notice'),
  createGuideScene('card-part-time'),
  createGuideScene('sponsor-dependent'),
  createGuideScene('sponsor-newborn'),
  createGuideScene('permanent-spouse'),
  createGuideScene('change-highly-skilled'),
  createScene('address-case', 'card-address-notice', 'Case'),
  createScene('permanent-documents', 'permanent-work', 'Documents'),
  createFormScene('job-change', 'card-job-change', 'newContractDate'),
  createFormScene('card-loss', 'card-reissue', 'lossCause'),
  createFormScene('marriage-registration', 'renewal-dependent', 'marriageRegisteredIn'),
  createFormScene('part-time', 'renewal-dependent', 'hasPartTimePermission'),
  createFormScene('entry-plan', 'sponsor-dependent', 'plannedEntryDate'),
  createFormScene('parents', 'sponsor-newborn', 'parentsUnion'),
  createFormScene('student-funding', 'renewal-student', 'fundingSources'),
  createFormScene('courtship', 'change-spouse', 'courtshipAccount'),
  createFormScene('family-tie', 'renewal-long-term-resident', 'personalStatus'),
  createFormScene('points', 'change-highly-skilled', 'pointsIncome'),
  createFormScene('skills', 'renewal-specified-skilled', 'totalStayYears'),
  createFormScene('declarations', 'renewal-specified-skilled', 'foreignAgencyName'),
  createFormScene('purpose', 'change-job-hunting', 'purposeOfStay'),
];
