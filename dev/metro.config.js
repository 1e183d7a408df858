const path = require("node:path");

const { withNativeWind } = require("nativewind/metro");

const { getBaseMetroConfig } = require("../scripts/getBaseMetroConfig");

const repositoryRoot = path.dirname(__dirname);

module.exports = withNativeWind(
  { ...getBaseMetroConfig(__dirname), watchFolders: [repositoryRoot] },
  {
    input: path.join(repositoryRoot, "src/theme/global.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
