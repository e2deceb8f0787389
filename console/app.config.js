export default {
  name: 'Sorotta Console',
  slug: 'sorotta-console',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/images/icon.png' },
};
