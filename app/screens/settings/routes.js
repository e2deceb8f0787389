export const routes = [
  { name: 'Settings', getComponent: () => require('./SettingsScreen.js').SettingsScreen },
  { name: 'Identities', getComponent: () => require('./IdentitiesScreen.js').IdentitiesScreen },
  { name: 'AddIdentity', getComponent: () => require('./AddIdentityScreen.js').AddIdentityScreen },
  { name: 'IdentityCode', getComponent: () => require('./IdentityCodeScreen.js').IdentityCodeScreen },
  { name: 'Devices', getComponent: () => require('./DevicesScreen.js').DevicesScreen },
  { name: 'DataExport', getComponent: () => require('./DataExportScreen.js').DataExportScreen },
  { name: 'DeleteAccount', getComponent: () => require('./DeleteAccountScreen.js').DeleteAccountScreen },
  { name: 'Disclaimer', getComponent: () => require('./DisclaimerScreen.js').DisclaimerScreen },
  { name: 'Privacy', getComponent: () => require('./PrivacyScreen.js').PrivacyScreen },
  { name: 'Credits', getComponent: () => require('./CreditsScreen.js').CreditsScreen },
];
