function createFormScene(name, scenarioName, fieldKey) {
  return {
    name,
    account: { scenarioName },
    prepare: (device) => device.navigate('Form', { caseId: device.account.caseId, fieldKey }),
  };
}

function createGuideScene(name, procedureCode) {
  return {
    name,
    account: { scenarioName: procedureCode },
    prepare: (device) => device.navigate('Guide', { procedureCode, caseId: device.account.caseId }),
  };
}

export const scenes = [
  createFormScene('registration', 'renewal-dependent', 'marriageRegisteredIn'),
  createFormScene('part-time', 'renewal-dependent', 'hasPartTimePermission'),
  createFormScene('entry-plan', 'sponsor-dependent', 'plannedEntryDate'),
  createFormScene('parents', 'sponsor-newborn', 'parentsUnion'),
  createFormScene('student-funding', 'renewal-student', 'fundingSources'),
  createGuideScene('coe-guide', 'sponsor-dependent'),
  createGuideScene('newborn-guide', 'sponsor-newborn'),
  createGuideScene('part-time-guide', 'card-part-time'),
];
