const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "@shopify/flash-list",
  "lucide-react-native",
  "d3-",
  "internmap",
];

const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/test"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

/** `*.test.ts`: modules that import no native code. */
const unitProject = {
  ...sharedConfig,
  displayName: "unit",
  testMatch: ["**/*.test.ts"],
  transform: {
    "\\.(tsx?|m?js)$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }],
  },
  setupFilesAfterEnv: [
    "<rootDir>/test/setup/seedPropertyTests.ts",
    "<rootDir>/test/setup/restrictTypedArrays.ts",
  ],
};

/** `*.test.tsx`: screens, components and device adapters. */
const createPlatformProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.test.tsx"],
  resolver: "react-native-worklets/jest/resolver",
  transform: {
    "\\.mjs$": "babel-jest",
    // The preset's own transform, with the React Compiler on as in the app.
    "\\.[jt]sx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
    ],
  },
  moduleNameMapper: { "\\.css$": "<rootDir>/test/setup/emptyModule.ts" },
  setupFilesAfterEnv: [
    "<rootDir>/test/setup/mockNativeModules.ts",
    "<rootDir>/test/setup/failOnConsoleOutput.ts",
    "<rootDir>/test/setup/restrictTypedArrays.ts",
  ],
});

module.exports = {
  projects: [unitProject, createPlatformProject("ios"), createPlatformProject("android")],
  // On a cold cache, the first test of a file also transforms React Native's lazy modules.
  testTimeout: 300_000,
};
