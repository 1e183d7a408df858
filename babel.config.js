const createExpoPreset = (options) => [
  "babel-preset-expo",
  { jsxImportSource: "nativewind", ...options },
];

/** Jest's equivalent of Metro's `inlineRequires`: a test loads only the screens that it opens. */
const LAZY_IMPORT_OVERRIDE = {
  include: "./src",
  exclude: /\.test\.tsx$/,
  presets: [createExpoPreset({ lazyImports: () => true })],
};

module.exports = (api) => ({
  presets: [createExpoPreset(), "nativewind/babel"],
  overrides: api.env("test") ? [LAZY_IMPORT_OVERRIDE] : [],
});
