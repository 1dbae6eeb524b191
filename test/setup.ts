jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Nothing has a size under Jest, and FlashList renders only what is in view.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 44 }),
  };
});

// Reanimated enumerates the plain objects that a worklet captures, and the
// DevMenu getter of react-native throws under Jest.
Object.setPrototypeOf(jest.requireActual('react-native'), {});

// React captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 8;

// The preset's mock would record each of React's million readings of the time.
performance.now = Date.now;

// gluestack imports SafeAreaView, and a sheet has no native handle under Jest.
const LIBRARY_WARNING_PATTERN = /^SafeAreaView|scrollable node handle/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(message)) {
    printWarning(message, ...details);
  }
};

// Where Node's Buffer exists, this library takes Expo's TextDecoder for Node's.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = nodeBuffer;
  return library;
});

// Query results would otherwise wait for a timer, and timers are fake.
jest
  .requireActual('@tanstack/react-query')
  .notifyManager.setScheduler(queueMicrotask);
