import {Dimensions} from 'react-native';

const PHONE_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no layout, so every list gets a phone's window and rows of one height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({x: 0, y: 0, width: 390, height: 844});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 56}),
  };
});

// React Navigation reads the deprecated InteractionManager, which warns in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: () => {},
}));

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

Dimensions.set({window: PHONE_WINDOW, screen: PHONE_WINDOW});
