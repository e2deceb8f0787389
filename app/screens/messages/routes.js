export const routes = [
  { name: 'Messages', getComponent: () => require('./MessagesScreen.js').MessagesScreen },
  { name: 'Thread', getComponent: () => require('./ThreadScreen.js').ThreadScreen },
  { name: 'Offices', getComponent: () => require('./offices/OfficesScreen.js').OfficesScreen },
  {
    name: 'ThreadPhoto',
    options: { gestureEnabled: false },
    getComponent: () => require('./ThreadPhotoScreen.js').ThreadPhotoScreen,
  },
];
