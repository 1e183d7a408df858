import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";

const RESOURCE_NAME = "data_extraction_rules";

/** Android traverses each domain separately, so excluding `root` alone leaves the others in. */
const STORAGE_DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref",
];

const EXCLUSIONS = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: {
          "data-extraction-rules": { "cloud-backup": EXCLUSIONS, "device-transfer": EXCLUSIONS },
        },
      });
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup: false` does not stop a device-to-device transfer. */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

export default withAndroidBackupExclusion;
