function createScene(name, scenarioName, routeName, parameters) {
  return {
    name,
    account: { scenarioName },
    prepare: (device) => device.navigate(routeName, { caseId: device.account.caseId, ...parameters }),
  };
}

export const scenes = [
  createScene('job-guide', 'card-job-change', 'Guide', { procedureCode: 'card-job-change' }),
  createScene('address-guide', 'card-address-notice', 'Guide', { procedureCode: 'card-address-notice' }),
  createScene('address-case', 'card-address-notice', 'Case'),
  createScene('job-form', 'card-job-change', 'Form', { fieldKey: 'newContractDate' }),
  createScene('loss-form', 'card-reissue', 'Form', { fieldKey: 'lossCause' }),
];
