export const routes = [
  { name: 'SignIn', getComponent: () => require('./SignInScreen.js').SignInScreen },
  { name: 'SignInCode', getComponent: () => require('./SignInCodeScreen.js').SignInCodeScreen },
];
