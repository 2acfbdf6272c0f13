/* eslint-disable @typescript-eslint/no-require-imports */
import 'react-native-gesture-handler/jestSetup';

import fc from 'fast-check';

import '../saved-beaches/gestureSetup';
import './FakeWebSocket';

fc.configureGlobal({ seed: 20270110 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// On Android each icon loads the symbol font and then re-renders, which would happen outside act().
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  loadAsync: () => new Promise(() => {}),
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// expo-router installs Reanimated's mock, which lacks functions that the sortable list calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

beforeEach(async () => {
  await require('@react-native-async-storage/async-storage').clear();
});
