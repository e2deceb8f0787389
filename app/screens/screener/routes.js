export const routes = [
  { name: 'Screener', getComponent: () => require('./ScreenerScreen.js').ScreenerScreen },
  { name: 'ScreenerResults', getComponent: () => require('./ScreenerResultsScreen.js').ScreenerResultsScreen },
];
