import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { AndroidConfig, XML } from "expo/config-plugins";

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

/** Sorted. docs/privacy.md gives the purpose of each. */
const EXPECTED_RELEASE_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.CAMERA",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.VIBRATE",
];

const REQUIRED_EXCLUDED_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

/** Android labels CSV in both ways, and a FIT file as binary. */
const REQUIRED_MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "application/json",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "application/octet-stream",
];

type ExtractionRules = Partial<
  Record<string, { exclude?: { $: { domain: string; path: string } }[] }[]>
>;

const listLibraryManifestPaths = (): string[] =>
  Object.keys(JSON.parse(readFileSync("package-lock.json", "utf8")).packages)
    .map((packageDirectory) => path.join(packageDirectory, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath));

/** Merges `uses-permission` in Gradle's priority order: libraries, `main`, then `buildType`. */
const listPermissions = async (sourceDirectory: string, buildType: string): Promise<string[]> => {
  const permissions = new Set<string>();
  const appManifestPaths = ["main", buildType].map((sourceSet) =>
    path.join(sourceDirectory, sourceSet, "AndroidManifest.xml"),
  );

  for (const manifestPath of [...listLibraryManifestPaths(), ...appManifestPaths]) {
    assert.ok(existsSync(manifestPath), `android: the manifest ${manifestPath} is missing`);
    const { manifest } = (await XML.readXMLAsync({
      path: manifestPath,
    })) as AndroidConfig.Manifest.AndroidManifest;
    for (const { $: attributes } of manifest["uses-permission"] ?? []) {
      if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
      else permissions.add(attributes["android:name"]);
    }
  }
  return [...permissions].sort();
};

const checkPermissions = async (sourceDirectory: string): Promise<void> => {
  assert.deepEqual(await listPermissions(sourceDirectory, "release"), EXPECTED_RELEASE_PERMISSIONS);
  const debugPermissions = await listPermissions(sourceDirectory, "debug");
  assert.ok(
    !debugPermissions.includes("android.permission.ACTIVITY_RECOGNITION"),
    "android: ACTIVITY_RECOGNITION, which expo-sensors declares, is not blocked",
  );
  assert.ok(
    debugPermissions.includes("android.permission.INTERNET"),
    "android: the debug build lacks INTERNET, which Metro needs",
  );
};

const checkBackupExclusion = async (mainDirectory: string): Promise<void> => {
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, "AndroidManifest.xml"));
  const attributes = getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes["android:allowBackup"], "false", "android: allowBackup is not false");
  assert.equal(attributes["android:dataExtractionRules"], "@xml/data_extraction_rules");

  const rulesPath = path.join(mainDirectory, "res/xml/data_extraction_rules.xml");
  const rulesXml = await XML.readXMLAsync({ path: rulesPath });
  const rules = rulesXml["data-extraction-rules"] as ExtractionRules;
  for (const transport of ["cloud-backup", "device-transfer"]) {
    const exclusions = rules[transport]?.[0].exclude ?? [];
    for (const domain of REQUIRED_EXCLUDED_DOMAINS) {
      assert.ok(
        exclusions.some(({ $ }) => $.domain === domain && $.path === "."),
        `android: ${transport} does not exclude the domain ${domain}`,
      );
    }
  }
};

const readMainActivity = (mainDirectory: string): string =>
  readFileSync(path.join(mainDirectory, "java/app/boreline/MainActivity.kt"), "utf8");

const checkIncomingFiles = async (mainDirectory: string): Promise<void> => {
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, "AndroidManifest.xml"));
  const activity = getMainActivityOrThrow(manifest);
  const listFilterValues = (action: string, attribute: "mimeType" | "scheme"): string[] =>
    (activity["intent-filter"] ?? [])
      .filter(
        (filter) => filter.action?.[0].$["android:name"] === `android.intent.action.${action}`,
      )
      .flatMap(({ data = [] }) => data.flatMap(({ $ }) => $[`android:${attribute}`] ?? []));

  for (const action of ["VIEW", "SEND"]) {
    const mimeTypes = listFilterValues(action, "mimeType");
    for (const mimeType of REQUIRED_MIME_TYPES) {
      assert.ok(mimeTypes.includes(mimeType), `android: the ${action} filter lacks ${mimeType}`);
    }
  }
  assert.deepEqual(listFilterValues("VIEW", "scheme"), ["content"]);
  assert.ok(
    !listFilterValues("SEND", "mimeType").includes("text/plain"),
    "android: the SEND filter has text/plain, whose file expo-sharing drops",
  );
  assert.equal(
    activity.$["android:launchMode"],
    "singleTask",
    "android: an incoming file would start a second MainActivity",
  );
  assert.match(
    readFileSync(path.join(mainDirectory, "res/values/strings.xml"), "utf8"),
    /name="share_into_scheme"/,
    "android: expo-sharing has no scheme under which to report a SEND intent",
  );
  assert.match(
    readMainActivity(mainDirectory),
    /super\.onNewIntent\(intent\)\s+setIntent\(intent\)/,
    "android: MainActivity drops an intent that arrives before JavaScript runs",
  );
  assert.match(
    readMainActivity(mainDirectory),
    /fun onCreate\(.*makeMainActivity.*super\.onCreate\(/s,
    "android: a recreated MainActivity repeats its launch intent",
  );
};

/** `sourceDirectory` is the generated `android/app/src`. */
export const checkAndroidProject = async (sourceDirectory: string): Promise<void> => {
  const mainDirectory = path.join(sourceDirectory, "main");
  await checkPermissions(sourceDirectory);
  await checkBackupExclusion(mainDirectory);
  await checkIncomingFiles(mainDirectory);
  assert.match(
    readMainActivity(mainDirectory),
    /import android\.os\.Build\b.*setRecentsScreenshotEnabled\(false\)/s,
    "android: MainActivity does not disable the Recents screenshot",
  );
  assert.match(
    readFileSync(path.join(mainDirectory, "res/values/styles.xml"), "utf8"),
    /"android:enforceNavigationBarContrast"[^>]*>false</,
    "android: the system draws its own background behind the navigation bar",
  );

  console.log(
    `android: ${EXPECTED_RELEASE_PERMISSIONS.length} release permissions, no INTERNET, no backup`,
  );
};
