module.exports = (api) => ({
  presets: [
    [
      "babel-preset-expo",
      {
        jsxImportSource: "nativewind",
        // Jest's equivalent of Metro's `inlineRequires`: a test loads only the screens that it opens.
        lazyImports: api.env("test") ? () => true : undefined,
      },
    ],
    "nativewind/babel",
  ],
});
