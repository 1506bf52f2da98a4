const esModulePackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  // The first render in a test file loads React Native's lazy modules.
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${esModulePackages.join('|')})/)`],
};
