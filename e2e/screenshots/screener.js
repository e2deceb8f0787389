const account = { scenarioName: 'renewal-spouse-of-japanese' };

const ANSWERS = {
  entryDate: '2023-03-20',
  marriageDate: '2022-09-21',
  hasArrears: 'no',
  hasLatePayments: 'no',
  hasCriminalRecord: 'no',
  hasLongAbsence: 'no',
};

const openRoute = (device, routeName, answers) =>
  device.navigate(routeName, { procedureCode: 'permanent-spouse', memberId: device.account.members[0].id, answers });

export const scenes = [
  { name: 'questions', account, prepare: (device) => openRoute(device, 'Screener') },
  {
    name: 'invalid-date',
    account,
    async prepare(device) {
      await openRoute(device, 'Screener');
      await device.page.getByTestId('field-entryDate').getByRole('textbox').nth(1).fill('13');
      await device.page.getByRole('button', { name: device.t('screener:showResults') }).click();
    },
  },
  { name: 'results', account, prepare: (device) => openRoute(device, 'ScreenerResults', ANSWERS) },
];
