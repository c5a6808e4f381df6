module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation))',
  ],
  testTimeout: 600000,
};
