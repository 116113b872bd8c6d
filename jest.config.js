/** Prefixes of the packages that are published as untranspiled source or as ES modules only. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@formatjs',
  '@noble',
  '@react-navigation',
  '@shopify/flash-list',
  'github-slugger',
  'kdbush',
  'lucide-react-native',
  'marked',
  'standard-navigation',
  'supercluster',
];

const createProject = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.tsx'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/dev/testing/mockNativeModules.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  testTimeout: 120_000,
};
