import path from "node:path";

import { type ConfigPlugin, withDangerousMod, XML } from "expo/config-plugins";

const DEBUG_ONLY_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": DEBUG_ONLY_PERMISSIONS.map((name) => ({
      $: { "android:name": name, "tools:node": "remove" },
    })),
  },
};

/**
 * Removes network access from Android release builds. `android.blockedPermissions` would also
 * remove it from debug builds, which load their bundle from Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, "app/src/release/AndroidManifest.xml"),
        xml: RELEASE_MANIFEST,
      });
      return modConfig;
    },
  ]);

export default withOfflineRelease;
