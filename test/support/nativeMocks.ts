import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The library's mock renders a modal inline; the real one renders through a portal, outside its screen's contexts.
jest.mock('@gorhom/bottom-sheet', () => {
  const { createElement } = jest.requireActual('react');
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
  return {
    ...libraryMock,
    BottomSheetModalProvider: PortalProvider,
    BottomSheetModal: class extends libraryMock.BottomSheetModal {
      render() {
        return createElement(Portal, null, this.props.children);
      }
    },
  };
});

// The Android dialogs are TurboModules that jest-expo doesn't define.
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

// FlashList renders no rows until it has measured a layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

// The manifest that a native build embeds.
jest.mock('expo-constants', () => {
  process.env.TICKQUILL_API_URL = 'https://api.invalid/';
  process.env.BUGSNAG_API_KEY = '0'.repeat(32);
  return {
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../../app.config').default },
  };
});

// `require.context` exists only in Metro.
jest.mock('@/routes', () => ({
  // A new context per launch, since on Android the router restores the navigation state of a known one.
  get routes() {
    return jest.requireActual('expo-router/internal/testing').requireContext(`${__dirname}/../../app`);
  },
}));

// Bugsnag and NetInfo call `fetch` with third-party default URLs, which no test may reach.
globalThis.fetch = jest.fn(() => Promise.reject(new Error('fetch is not mocked for this test')));

// Node has these built-ins and Hermes doesn't, so code that depends on one fails here as it would on a phone.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(globalThis, 'crypto');
