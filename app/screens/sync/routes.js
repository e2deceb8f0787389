export const routes = [{ name: 'Sync', getComponent: () => require('./SyncScreen.js').SyncScreen }];
