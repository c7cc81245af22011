const shippedAsModules = [
  '@?react-native',
  '@react-navigation',
  '@shopify',
  '@notifee',
  '@invertase',
  '@dr.pogodin',
  '@mj-studio',
  '@open-draft',
  'lucide',
  'linkify-it',
  'react-error-boundary',
  'query-string',
  'decode-uri-component',
  'filter-obj',
  'split-on-first',
  'rettime',
  'return-fetch',
  'until-async',
  'uuid',
];

const projectDefaults = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup', './test/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${shippedAsModules.join('|')}))`],
};

module.exports = {
  projects: [
    { ...projectDefaults, displayName: 'ios', roots: ['<rootDir>/test'] },
    {
      ...projectDefaults,
      displayName: 'android',
      roots: ['<rootDir>/test/entry'],
      // Resolves the .android.js files of React Native and of its libraries.
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
    },
  ],
  // A first run compiles React Native itself inside whichever test needs it.
  testTimeout: 180_000,
};
