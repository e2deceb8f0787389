export const routes = [{ name: 'Send', getComponent: () => require('./SendScreen.js').SendScreen }];
