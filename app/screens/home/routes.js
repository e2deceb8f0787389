export const routes = [
  { name: 'Home', getComponent: () => require('./HomeScreen.js').HomeScreen },
  { name: 'ProcedurePicker', getComponent: () => require('./ProcedurePickerScreen.js').ProcedurePickerScreen },
];
