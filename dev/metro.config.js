const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.dirname(__dirname);

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [repositoryRoot] },
  {
    input: path.join(repositoryRoot, "src/theme/global.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
