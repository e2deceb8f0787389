export const routes = [{ name: 'Console', getComponent: () => require('./ConsoleScreen.js').ConsoleScreen }];

export const signInRoutes = [
  { name: 'SignIn', getComponent: () => require('./StaffSignInScreen.js').StaffSignInScreen },
  { name: 'SignInCode', getComponent: () => require('./StaffCodeScreen.js').StaffCodeScreen },
];
