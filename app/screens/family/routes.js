export const routes = [
  { name: 'Family', getComponent: () => require('./FamilyScreen.js').FamilyScreen },
  { name: 'MemberEdit', getComponent: () => require('./MemberEditScreen.js').MemberEditScreen },
];
