module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation))',
  ],
  // The app's own time comes from the clock service; this holds the libraries' animations still.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  },
  testTimeout: 600000,
};
