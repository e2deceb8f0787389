function createScene(name, routeName, answers) {
  return {
    name,
    account: { scenarioName: 'renewal-spouse-of-japanese' },
    prepare: (device) =>
      device.navigate(routeName, {
        procedureCode: 'permanent-spouse',
        memberId: device.account.members[0].id,
        answers,
      }),
  };
}

export const scenes = [
  createScene('questions', 'Screener'),
  createScene('results', 'ScreenerResults', {
    entryDate: '2023-03-20',
    marriageDate: '2022-09-21',
    hasArrears: 'no',
    hasLatePayments: 'no',
    hasCriminalRecord: 'no',
    hasLongAbsence: 'no',
  }),
];
