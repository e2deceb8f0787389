function createScene(name, scenarioName, routeName, params) {
  return {
    name,
    account: { scenarioName },
    prepare: (device) => device.navigate(routeName, { caseId: device.account.caseId, ...params }),
  };
}

export const scenes = [
  createScene('courtship', 'change-spouse', 'Form', { fieldKey: 'courtshipAccount' }),
  createScene('family-tie', 'renewal-long-term-resident', 'Form', { fieldKey: 'personalStatus' }),
  createScene('permanent-guide', 'permanent-spouse', 'Guide', { procedureCode: 'permanent-spouse' }),
  createScene('permanent-documents', 'permanent-work', 'Documents'),
];
