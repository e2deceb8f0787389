const procedureCode = 'renewal-engineer';
const account = { scenarioName: procedureCode };

const openGuide = (device) => device.navigate('Guide', { procedureCode, caseId: device.account.caseId });

function createSheetScene(name, testId) {
  return {
    name,
    account,
    async prepare(device) {
      await openGuide(device);
      await device.page.getByTestId(testId).click();
    },
  };
}

export const scenes = [
  { name: 'with-case', account, prepare: openGuide },
  { name: 'without-case', prepare: openGuide },
  createSheetScene('sample', 'guide-document-tax-certificates'),
  createSheetScene('fee', 'guide-fee'),
];
