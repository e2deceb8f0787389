export const routes = [{ name: 'Form', getComponent: () => require('./FormScreen.js').FormScreen }];
