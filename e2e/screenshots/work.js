function createFormScene(name, scenarioName, fieldKey) {
  return {
    name,
    account: { scenarioName },
    prepare: (device) => device.navigate('Form', { caseId: device.account.caseId, fieldKey }),
  };
}

export const scenes = [
  createFormScene('points', 'change-highly-skilled', 'pointsIncome'),
  createFormScene('skills', 'renewal-specified-skilled', 'totalStayYears'),
  createFormScene('declarations', 'renewal-specified-skilled', 'foreignAgencyName'),
  createFormScene('purpose', 'change-job-hunting', 'purposeOfStay'),
  {
    name: 'guide',
    account: { scenarioName: 'change-highly-skilled' },
    prepare: (device) =>
      device.navigate('Guide', { procedureCode: 'change-highly-skilled', caseId: device.account.caseId }),
  },
];
