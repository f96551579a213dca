import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import { cleanupAsync, configure } from '@testing-library/react-native';

import { initializeI18n } from '@/i18n/initializeI18n';

// Jest has no require.context, so the routes are read from disk.
jest.mock('@/root/routeContext', () => ({
  routeContext: jest
    .requireActual('expo-router/testing-library')
    .getMockContext(jest.requireActual('node:path').join(__dirname, '../../app')),
}));

jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

// FlashList measures native views. These are the sizes in the library's own Jest setup.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// On a slow machine, a toast or banner would otherwise expire before the test looks for it.
jest.mock('@/design-system/durations', () => ({
  messageDurationsMs: { successToast: 600_000, errorToast: 600_000, pushBanner: 600_000 },
}));

// The library's own cleanup first yields to the event loop, where due timers would update the
// mounted app outside act().
afterEach(cleanupAsync);

configure({ asyncUtilTimeout: 20_000 });
initializeI18n('en');
