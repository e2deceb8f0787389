export const routes = [{ name: 'Plan', getComponent: () => require('./PlanScreen.js').PlanScreen }];
