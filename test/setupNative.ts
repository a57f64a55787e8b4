import { format } from 'node:util';

import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// The router's testing library selects Reanimated's mock, whose shared values lack `addListener`.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// A wait can include the cold start of an emulated function.
configure({ asyncUtilTimeout: 30_000 });

/** With real timers, stores and animations update between a test's steps, as on a device. */
const ACT_WARNING = /not wrapped in act|not configured to support act/;

let consoleErrors: string[] = [];

beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    consoleErrors.push(format(...parts));
  });
});

afterEach(() => {
  expect(consoleErrors.filter((message) => !ACT_WARNING.test(message))).toEqual([]);
});
