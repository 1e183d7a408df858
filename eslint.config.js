const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const testingLibraryPlugin = require("eslint-plugin-testing-library");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

/** A directory imports only from the directories after it. */
const LAYERS = [
  ["dev", "test", "e2e", "bench", "scripts"],
  ["src/app", "index.ts"],
  ["src/screens"],
  ["src/components"],
  ["src/hooks"],
  [
    "src/services/backup",
    "src/services/reports",
    "src/services/chronograph",
    "src/services/rifle-file",
    "src/services/spreadsheet",
    "src/services/incoming-file",
    "src/services/shot-marker",
  ],
  ["src/services/tables"],
  ["src/services/storage"],
  ["src/services/device"],
  ["src/services/projectile-library"],
  ["src/charts"],
  ["src/analytics"],
  ["src/validation"],
  ["src/ballistics"],
  ["src/units"],
  ["src/theme", "src/i18n", "src/types"],
];

/** An area imports no other. Whatever two of them share belongs in a lower layer. */
const SCREEN_AREAS = ["load-development", "log", "more", "rifles", "solver", "tools"];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  ...SCREEN_AREAS.map((area) => ({
    target: `src/screens/${area}`,
    from: "src/screens",
    except: [`./${area}`],
  })),
];

const DEVICE_MODULES = [
  "@react-native-community/datetimepicker",
  "expo-crypto",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-keep-awake",
  "expo-local-authentication",
  "expo-localization",
  "expo-location",
  "expo-print",
  "expo-sensors",
  "expo-sharing",
  "react-native-image-picker",
  "react-native-mmkv",
  "react-native-permissions",
  "react-native-view-shot",
];

const BARREL_MODULES = ["@expo-google-fonts/ibm-plex-mono", "date-fns", "lucide-react-native"];

const HERMES_MESSAGE = "Hermes does not implement this built-in.";
const PROPERTIES_MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
];
const GLOBALS_MISSING_IN_HERMES = ["crypto", "Iterator", "Worker", "Buffer", "window", "document"];
const ITERATOR_HELPER_SELECTOR =
  "MemberExpression[object.callee.property.name=/^(values|keys|entries)$/][object.arguments.length=0][property.name!='next']";
const STYLE_ARRAY_SELECTOR =
  "JSXOpeningElement[name.name=/^(Text|View|Pressable|ThemedTextInput)$/] > [name.name='style'] > * > ArrayExpression";
const WINDOW_WIDTH_SELECTOR =
  "MemberExpression[object.callee.name='useWindowDimensions'][property.name='width']";
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"];

const JEST_FILES = ["**/*.test.{ts,tsx}"];

module.exports = defineConfig([
  globalIgnores(["**/build", "android", "ios", "**/.expo"]),
  expoConfig,
  { settings: { "import/ignore": ["node_modules"] } },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    files: ["{src,dev,scripts,bench}/**/*.{ts,tsx}", "index.ts"],
    ignores: JEST_FILES,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "import/no-default-export": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", "index.ts"],
    ignores: JEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      "no-restricted-properties": [
        "error",
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      "no-restricted-globals": [
        "error",
        ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
        ...NETWORK_GLOBALS.map((name) => ({ name, message: "The app makes no network request." })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        {
          selector: STYLE_ARRAY_SELECTOR,
          message: "Pass one object. NativeWind mutates a style array that the compiler caches.",
        },
        { selector: WINDOW_WIDTH_SELECTOR, message: "Use useContentWidth()." },
      ],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["src/services/device/**"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        ...DEVICE_MODULES.map((name) => ({ name, message: "Use the adapter from useServices()." })),
        ...BARREL_MODULES.map((name) => ({
          name,
          allowTypeImports: true,
          message: "Metro bundles the whole barrel. Import the submodule.",
        })),
        {
          name: "react-native",
          importNames: ["Alert", "Image", "Linking", "Modal", "Pressable", "TouchableOpacity"],
          message: "Use the equivalent from src/components or useServices().",
        },
      ],
    },
  },
  {
    files: ["e2e/**"],
    ignores: ["e2e/actions.ts"],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "page", property: "getByLabel", message: "Use getVisibleByLabel." },
        { object: "page", property: "getByText", message: "Use getVisibleByText." },
      ],
    },
  },
  {
    files: JEST_FILES,
    extends: [jestPlugin.configs["flat/recommended"]],
    rules: {
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect", "expect*"] }],
    },
  },
  { files: ["**/*.test.tsx"], extends: [testingLibraryPlugin.configs["flat/react"]] },
]);
