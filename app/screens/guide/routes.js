export const routes = [{ name: 'Guide', getComponent: () => require('./GuideScreen.js').GuideScreen }];
