export const routes = [
  { name: 'Documents', getComponent: () => require('./DocumentsScreen.js').DocumentsScreen },
  { name: 'DocumentDetail', getComponent: () => require('./DocumentDetailScreen.js').DocumentDetailScreen },
];
