export default {
  name: 'Sorotta',
  slug: 'sorotta-dev',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { favicon: '../assets/images/icon.png' },
};
