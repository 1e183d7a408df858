const { withNativeWind } = require("nativewind/metro");

const { getBaseMetroConfig } = require("./scripts/getBaseMetroConfig");

module.exports = withNativeWind(getBaseMetroConfig(__dirname), {
  input: "./src/theme/global.css",
  inlineRem: 16,
});
