const { getDefaultConfig } = require("expo/metro-config");

/** Expo's configuration with `inlineRequires`, so that a module runs on its first use. */
const getBaseMetroConfig = (projectDirectory) => {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};

module.exports = { getBaseMetroConfig };
