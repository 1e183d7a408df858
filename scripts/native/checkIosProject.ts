import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

/** Sorted. docs/privacy.md gives the purpose of each. */
const EXPECTED_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

const USAGE_ENTRY_PATTERN = /<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)<\/string>/g;

const checkInfoPlist = (infoPlist: string): void => {
  const usageEntries = [...infoPlist.matchAll(USAGE_ENTRY_PATTERN)];
  assert.deepEqual(usageEntries.map(([, key]) => key).sort(), EXPECTED_USAGE_KEYS);
  for (const [, key, purpose] of usageEntries) {
    assert.match(purpose, /^Boreline /, `ios: ${key} has a library's default text: ${purpose}`);
  }
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/, "ios: UIBackgroundModes is declared");
  assert.doesNotMatch(infoPlist, /UIFileSharingEnabled/, "ios: UIFileSharingEnabled is declared");
};

/** `sourceDirectory` is the generated `ios/Boreline`. */
export const checkIosProject = (sourceDirectory: string): void => {
  const readSource = (relativePath: string): string =>
    readFileSync(path.join(sourceDirectory, relativePath), "utf8");

  checkInfoPlist(readSource("Info.plist"));
  assert.doesNotMatch(
    readSource("Boreline.entitlements"),
    /<key>/,
    "ios: Boreline.entitlements declares a capability",
  );
  assert.match(
    readSource("AppDelegate.swift"),
    /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*startReactNative/s,
    "ios: AppDelegate does not exclude the documents directory from backup at launch",
  );

  console.log(`ios: ${EXPECTED_USAGE_KEYS.length} usage descriptions, no entitlements, no backup`);
};
