export const routes = [{ name: 'Case', getComponent: () => require('./CaseScreen.js').CaseScreen }];
