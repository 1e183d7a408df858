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

const REQUIRED_CONTENT_TYPES = [
  "public.comma-separated-values-text",
  "public.json",
  "org.openxmlformats.spreadsheetml.sheet",
  "com.garmin.fit",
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

const checkDocumentTypes = (infoPlist: string): void => {
  const contentTypes = /LSItemContentTypes<\/key>\s*<array>(.*?)<\/array>/s.exec(infoPlist)?.[1];
  for (const type of REQUIRED_CONTENT_TYPES) {
    assert.ok(contentTypes?.includes(`>${type}<`), `ios: LSItemContentTypes lacks ${type}`);
  }
  assert.match(
    infoPlist,
    /UTImportedTypeDeclarations.*>com\.garmin\.fit<.*>fit</s,
    "ios: Info.plist declares no type for the extension fit",
  );
  assert.match(
    infoPlist,
    /LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/,
    "ios: incoming files are not copied into Documents/Inbox",
  );
};

/** An app built for iOS 27 asserts at launch without the scene life cycle. */
const checkSceneSupport = (infoPlist: string, appDelegate: string): void => {
  assert.match(
    infoPlist,
    /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</s,
    "ios: Info.plist has no scene manifest that names Expo's scene delegate",
  );
  assert.match(
    appDelegate,
    /class AppDelegate:.*ExpoReactNativeFactoryProvider/,
    "ios: AppDelegate does not provide the React Native factory to the scene delegate",
  );
  assert.doesNotMatch(appDelegate, /UIWindow\(frame/, "ios: AppDelegate creates its own window");
};

/** `sourceDirectory` is the generated `ios/Boreline`. */
export const checkIosProject = (sourceDirectory: string): void => {
  const readSource = (relativePath: string): string =>
    readFileSync(path.join(sourceDirectory, relativePath), "utf8");

  checkInfoPlist(readSource("Info.plist"));
  checkDocumentTypes(readSource("Info.plist"));
  checkSceneSupport(readSource("Info.plist"), readSource("AppDelegate.swift"));
  assert.match(
    readSource("AppDelegate.swift"),
    /RCTLinkingManager\.application\(app, open: url/,
    "ios: AppDelegate does not pass an opened URL to Linking",
  );
  assert.doesNotMatch(
    readSource("Boreline.entitlements"),
    /<key>/,
    "ios: Boreline.entitlements declares a capability",
  );
  assert.match(
    readSource("AppDelegate.swift"),
    /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*return super\.application/s,
    "ios: AppDelegate does not exclude the documents directory from backup at launch",
  );

  console.log(`ios: ${EXPECTED_USAGE_KEYS.length} usage descriptions, no entitlements, no backup`);
};
