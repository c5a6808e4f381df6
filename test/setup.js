jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000.0.0, which sends the stack to the deprecated InteractionManager.
const {PlatformConstants} = require('react-native').NativeModules;
const constants = PlatformConstants.getConstants();
constants.reactNativeVersion = {major: 0, minor: 86, patch: 3};
PlatformConstants.getConstants = () => constants;
