// These packages ship untranspiled code or only ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@flyerhq',
  'jose',
];

function createProject(platform) {
  const babelOptions = {
    caller: { name: 'metro', bundler: 'jest', platform },
    plugins: ['./app/test/transformDynamicImports.cjs'],
  };
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/packages'],
    testMatch: ['<rootDir>/app/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/app/test/setUpJest.js'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions], '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, a file's first test also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
};
