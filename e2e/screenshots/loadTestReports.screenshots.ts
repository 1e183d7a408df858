import { cross, range } from "d3-array";

import { TARGET_PHOTO_BASE64 } from "../../dev/fakes/targetPhoto";
import { createFakeFileSystem } from "../../dev/fakes/fakeFileSystem";
import { createFakeLocale } from "../../dev/fakes/fakeLocale";
import { createMemoryKeyValueStore } from "../../dev/fakes/memoryKeyValueStore";
import { MATCH_LOAD, MATCH_RIFLE } from "../../dev/sample-data/sampleRifles";
import { createLoadTestReport, renderDocument } from "../../src/services/reports";
import { Database, getPhotoUri } from "../../src/services/storage";
import { getDisplayUnits, UNIT_SYSTEMS } from "../../src/units/unitSystem";
import { createComparisonOptions, createLoadTest } from "../../test/factories/loadTest";
import { test } from "../fixtures";

const PHOTO_NAME = "target.png";
const LONG_VARIANT_NAME = "Large rifle magnum match primers from the second 2026 lot";

const createCharge = (index, shotCount) => ({
  shots: range(shotCount).map((shotIndex) => {
    const phase = 7 * index + 2 * shotIndex;
    return {
      velocity: Math.round(780 + 4 * index + 5 * Math.sin(phase)),
      impact: [14 * Math.cos(phase), 6 * index - 40 + 9 * Math.sin(3 * phase)],
      isFlyer: phase % 23 === 5,
    };
  }),
});

const createVariant = (index) => ({
  shots: range(30).map((shotIndex) => {
    const phase = 7 * index + 2 * shotIndex;
    const radiusMm = (6 + 1.5 * index) * Math.sin(shotIndex);
    return {
      velocity: Math.round(800 + (12 - index) * Math.sin(phase)),
      impact: [radiusMm * Math.cos(5 * phase), radiusMm * Math.sin(5 * phase)],
    };
  }),
});

const TEST_OPTIONS = {
  ladder: {
    type: "ladder",
    distance: { text: "300", unit: "m" },
    maximumCharge: { text: "44.5", unit: "gr" },
    photoNames: [PHOTO_NAME],
    charges: [...range(9).map((index) => createCharge(index, 1)), { hasPressureSigns: true }, {}],
  },
  ocw: {
    powder: '<b>N140 & "co"',
    shotsPerCharge: 5,
    charges: range(20).map((index) => ({ ...createCharge(index, 5), photoNames: [PHOTO_NAME] })),
  },
  comparison: createComparisonOptions(
    Object.fromEntries(
      range(10).map((index) => [
        index === 3 ? LONG_VARIANT_NAME : `Primer ${index + 1}`,
        createVariant(index),
      ]),
    ),
    {
      shotsPerCharge: 30,
      powder: "Powder A",
      fixedCharge: { text: "41.5", unit: "gr" },
      notes: "Still air.\nBarrel cleaned after the fifth primer.",
      photoNames: [PHOTO_NAME],
    },
  ),
};

for (const [type, unitSystem] of cross(Object.keys(TEST_OPTIONS), UNIT_SYSTEMS)) {
  test(`load test report ${type} ${unitSystem}`, async ({ page }) => {
    const fileSystem = createFakeFileSystem();
    const database = new Database({
      fileSystem,
      keyValueStore: createMemoryKeyValueStore(),
      locale: createFakeLocale(),
    });
    fileSystem.writeBase64(getPhotoUri(database, PHOTO_NAME), TARGET_PHOTO_BASE64);
    const records = { ...createLoadTest(TEST_OPTIONS[type]), rifle: MATCH_RIFLE, load: MATCH_LOAD };

    const report = await createLoadTestReport(database, records, getDisplayUnits({ unitSystem }));
    await page.setContent(renderDocument(report));
    await page.pdf({
      path: `build/screenshots/reports/${type}-${unitSystem}.pdf`,
      preferCSSPageSize: true,
    });
  });
}
