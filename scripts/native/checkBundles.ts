import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { FONT_FAMILIES } from "../../src/theme";
import { runExpo } from "../runExpo";

const OUTPUT_DIRECTORY = "build/native";
const PLATFORMS = ["ios", "android"] as const;

/** NativeWind's compiled styles and Expo's polyfills, which nothing imports by name. */
const SIDE_EFFECT_MODULE_PATTERNS = [
  /css-interop\/\.cache\/|global\.css/,
  /expo\/src\/winter\/runtime\.native/,
];

type PlatformMetadata = { bundle: string; assets: { ext: string }[] };

const readOutputJson = <Value>(relativePath: string): Value =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));

const checkBundle = (platform: string, { bundle, assets }: PlatformMetadata): void => {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const listSources = (pattern: RegExp): string[] =>
    sources.filter((source) => pattern.test(source));

  assert.match(bundle, /\.hbc$/, `${platform}: the bundle is not Hermes bytecode`);
  assert.equal(
    listSources(/^\/?src\/services\/device\/createDeviceServices/).length,
    1,
    `${platform}: the device services are missing`,
  );
  for (const pattern of SIDE_EFFECT_MODULE_PATTERNS) {
    assert.notDeepEqual(listSources(pattern), [], `${platform}: no module matches ${pattern}`);
  }
  assert.deepEqual(
    listSources(/^\/?(dev|test|e2e|bench)\//),
    [],
    `${platform}: development code is bundled`,
  );
  assert.deepEqual(
    listSources(/lucide-react-native\/dist\/esm\/(lucide-react-native|icons\/index)\./),
    [],
    `${platform}: the icon barrel is bundled`,
  );
  assert.equal(
    assets.filter(({ ext }) => ext === "ttf").length,
    Object.keys(FONT_FAMILIES).length,
    `${platform}: unexpected font count`,
  );

  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
};

/** Exports the release bundles and asserts what they hold. */
export const checkBundles = (): void => {
  runExpo(["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY]);
  const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformMetadata> }>(
    "metadata.json",
  );
  for (const platform of PLATFORMS) checkBundle(platform, fileMetadata[platform]);
};
