export const routes = [{ name: 'Reminders', getComponent: () => require('./RemindersScreen.js').RemindersScreen }];
