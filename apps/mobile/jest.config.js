const shippedAsModules = [
  '@?react-native',
  '@react-navigation',
  '@shopify',
  '@notifee',
  '@invertase',
  '@dr.pogodin',
  '@open-draft',
  'lucide',
  'linkify-it',
  'react-error-boundary',
  'rettime',
  'until-async',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup', './test/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${shippedAsModules.join('|')}))`],
  // A first run compiles React Native itself inside whichever test needs it.
  testTimeout: 180_000,
};
