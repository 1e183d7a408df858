const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "@shopify/flash-list",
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
const createPlatformProject = (platform, testMatch) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: "react-native-worklets/jest/resolver",
  transform: {
    "\\.mjs$": "babel-jest",
    // The preset's own transform, with the React Compiler on as in the app.
    "\\.[jt]sx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
    ],
  },
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/setup/emptyModule.ts",
    "^lucide-react-native/icons/": "<rootDir>/test/setup/mockIcon.ts",
  },
  setupFilesAfterEnv: [
    "<rootDir>/test/setup/mockNativeModules.ts",
    "<rootDir>/test/setup/failOnConsoleOutput.ts",
    "<rootDir>/test/setup/reduceRenderOverhead.ts",
    "<rootDir>/test/setup/restrictTypedArrays.ts",
  ],
});

/** The acceptance checks, the adapters, and the code that branches on `Platform`. */
const ANDROID_TEST_PATTERNS = [
  "<rootDir>/test/acceptance/*.test.tsx",
  "<rootDir>/test/nativeStyles.test.tsx",
  "<rootDir>/src/services/device/**/*.test.tsx",
  "<rootDir>/src/components/fields/**/*.test.tsx",
  "<rootDir>/src/screens/log/field-entry-editor/FieldEntryEditorScreen.test.tsx",
  "<rootDir>/src/screens/more/support/*.test.tsx",
];

module.exports = {
  projects: [
    unitProject,
    createPlatformProject("ios", ["**/*.test.tsx"]),
    createPlatformProject("android", ANDROID_TEST_PATTERNS),
  ],
  maxWorkers: "100%",
  // V8 retains finished test files, and Jest reports a leak if a large heap delays a worker's exit.
  workerIdleMemoryLimit: "1GB",
  // On a cold cache, the first test of a file also transforms React Native's lazy modules.
  testTimeout: 300_000,
};
