import "react-native-gesture-handler/jestSetup";
// It captures `setImmediate` when it loads, which must not be the fake timer of the first test.
import "react-native-gesture-handler";
import "../../src/i18n";

import { setUpTests } from "react-native-reanimated";

setUpTests();

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));

// Jest has no layout, so FlashList is told that it is 900 points tall with 40-point items.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 40 }),
}));

// With real timers, each simulated press takes 130 ms.
beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }));
