import { cross } from "d3-array";

import { SAMPLE_RECIPE } from "../../dev/sample-data/sampleRecipe";
import { MATCH_LOAD, MATCH_RIFLE } from "../../dev/sample-data/sampleRifles";
import { renderDocument } from "../../src/services/reports";
import {
  createBoxLabel,
  createBoxLabelReport,
  LABEL_PAPERS,
} from "../../src/services/reports/rifles";
import { expect, test } from "../fixtures";

const LONGEST_NAME = "Custom long-range competition rifle with a heavy barrel, 6.5";

const SOURCES = {
  factory: { rifle: MATCH_RIFLE, load: { ...MATCH_LOAD, recipe: { projectileLot: "4417" } } },
  handload: {
    rifle: MATCH_RIFLE,
    load: { ...MATCH_LOAD, recipe: SAMPLE_RECIPE },
    loadedAt: new Date(),
  },
  fullest: {
    rifle: { name: LONGEST_NAME },
    load: {
      ...MATCH_LOAD,
      name: LONGEST_NAME,
      recipe: {
        ...SAMPLE_RECIPE,
        powder: LONGEST_NAME,
        primerLot: LONGEST_NAME,
        caseLot: "P00871201",
      },
    },
    exceededLimit: { kind: "pressure", weight: SAMPLE_RECIPE.charge },
  },
};

for (const [name, paper] of cross(Object.keys(SOURCES), LABEL_PAPERS)) {
  test(`box labels ${name} ${paper}`, async ({ page }) => {
    const report = createBoxLabelReport(createBoxLabel(SOURCES[name]), paper);
    await page.setViewportSize({
      width: Math.round((report.pageLayout.widthPt * 4) / 3),
      height: 1200,
    });
    await page.setContent(renderDocument(report));
    await page.pdf({
      path: `build/screenshots/reports/box-labels-${name}-${paper}.pdf`,
      preferCSSPageSize: true,
    });

    const label = page.locator("article").first();
    expect(await label.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(0);
  });
}
