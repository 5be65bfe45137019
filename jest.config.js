const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'heroui-native',
  'uniwind',
  'gifted-charts-core',
  '@lodev09',
  '@shopify/flash-list',
  '@kingstinct',
  'lucide-react-native',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testEnvironment: '<rootDir>/test/support/jestEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/mockNativeModules.ts',
    ],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/emptyModule.ts',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
    },
  };
}

module.exports = {
  // With a cold cache, the first screen test also transforms most of React Native.
  testTimeout: 180_000,
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Only screens and native adapters can differ between the platforms.
    createProject('android', ['**/*.test.tsx', '**/platform/**/*.test.ts']),
  ],
};
