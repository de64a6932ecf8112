/* eslint-env jest */
require('@testing-library/react-native');
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-file-access', () =>
  require('react-native-file-access/jest/mock'),
);
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn() },
}));
// The library ships no mock, so its JavaScript runs over a mock of its native module.
jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  __esModule: true,
  default: {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(),
    stop: jest.fn(),
    finish: jest.fn(),
    status: jest.fn(async () => 2),
  },
}));

// The test renderer has no native views, so a sheet's scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

// Bottom sheet and swipeable pass dependency arrays, which Reanimated 4.7 warns about.
const {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} = require('react-native-reanimated');
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Match the phone runtime where Node offers more.
// eslint-disable-next-line @react-native/no-deep-imports
const { URL, URLSearchParams } = require('react-native/Libraries/Blob/URL');
Object.assign(global, { URL, URLSearchParams });
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Locale',
]) {
  delete Intl[name];
}
