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
  // A real timer of a library can fire outside act(), or delay the exit of a Jest worker.
  fakeTimers: {
    enableGlobally: true,
    // React Native's preset implements these with a 0 ms timeout, which is itself fake.
    doNotFake: ['requestAnimationFrame', 'cancelAnimationFrame'],
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${esModulePackages.join('|')})/)`],
};
