import { cleanupAsync, configure } from '@testing-library/react-native/pure';

jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
// The app loads its fonts before the first screen. Otherwise each icon would load its own, outside `act`.
jest.mock('expo-font', () => ({ ...jest.requireActual<object>('expo-font'), isLoaded: () => true }));

configure({ asyncUtilTimeout: 10_000 });

// The library's own cleanup first yields to the event loop, where due timers would update the app outside `act`.
afterEach(cleanupAsync);
