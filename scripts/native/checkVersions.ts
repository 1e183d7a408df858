import assert from "node:assert/strict";

import reanimatedPackage from "react-native-reanimated/package.json";

import appJson from "../../app.json";
import appPackage from "../../package.json";

/** Earlier releases revert an animated view to an old value after a pause of 2 s. */
const MINIMUM_REANIMATED_VERSION = "4.5.5";

export const checkVersions = (): void => {
  const { version, ios, android } = appJson.expo;
  assert.equal(version, appPackage.version, "app.json and package.json differ in version");
  assert.equal(ios.buildNumber, String(android.versionCode), "buildNumber is not versionCode");

  const reanimatedVersion = reanimatedPackage.version;
  assert.ok(
    reanimatedVersion.localeCompare(MINIMUM_REANIMATED_VERSION, "en", { numeric: true }) >= 0,
    `react-native-reanimated ${reanimatedVersion} is older than ${MINIMUM_REANIMATED_VERSION}`,
  );
  assert.ok(
    appPackage.expo.install.exclude.includes("react-native-reanimated"),
    "expo.install.exclude lacks react-native-reanimated, so expo install --fix would downgrade it",
  );

  console.log(`version ${version}, build ${ios.buildNumber}, Reanimated ${reanimatedVersion}`);
};
