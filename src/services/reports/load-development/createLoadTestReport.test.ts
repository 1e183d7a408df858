import { range } from "d3-array";

import { MATCH_LOAD, MATCH_RIFLE } from "../../../../dev/sample-data/sampleRifles";
import { createTestDatabase } from "../../../../test/factories/database";
import { createChargesAtHeights, createLoadTest } from "../../../../test/factories/loadTest";
import { getDisplayUnits } from "../../../units/unitSystem";
import { getPhotoUri } from "../../storage";
import { createLoadTestReport } from "./createLoadTestReport";

const createReportHtml = async (options, storedPhotoNames = []) => {
  const database = createTestDatabase();
  for (const photoName of storedPhotoNames) {
    database.services.fileSystem.writeBase64(getPhotoUri(database, photoName), "AAAA");
  }
  const records = { ...createLoadTest(options), rifle: MATCH_RIFLE, load: MATCH_LOAD };
  const { body } = await createLoadTestReport(
    database,
    records,
    getDisplayUnits({ unitSystem: "metric" }),
  );
  return body.markup;
};

it.each([
  "Match rifle .308",
  "175 gr match",
  "Powder A",
  "Jan 2027",
  "41.0–41.6 gr",
  "One shot per charge cannot tell",
  "<svg",
])("contains %s", async (expected) => {
  expect(await createReportHtml({ charges: createChargesAtHeights([0, 1, 2]) })).toContain(
    expected,
  );
});

it("keeps the markup characters of a powder name as text", async () => {
  const html = await createReportHtml({ powder: '<b>N140 & "co"' });

  expect(html).toContain("<dd>&#60;b&#62;N140 &#38; &#34;co&#34;</dd>");
  expect(html).not.toContain("<b>");
});

it("marks a charge above the maximum", async () => {
  const html = await createReportHtml({ maximumCharge: { text: "41.3", unit: "gr" } });

  expect(html).toContain("41.6 gr: Above your maximum of 41.3 gr.");
  expect(html.match(/Above maximum/g)).toHaveLength(1);
});

it("lists a called flyer with its position", async () => {
  const shots = [{ velocity: 801.5, impact: [40, -9], isFlyer: true }];

  expect(await createReportHtml({ charges: [{ shots }] })).toContain(
    "801.5 · flyer<small>9 low, 40 right</small>",
  );
});

it("embeds a photo with its charge as the caption", async () => {
  const html = await createReportHtml({ charges: [{}, { photoNames: ["a.jpg"] }] }, ["a.jpg"]);

  expect(html).toMatch(/src="data:image\/jpeg;base64,AAAA" \/>\s*<figcaption>41\.3 gr</);
});

it("reports a photo whose file is missing instead of failing", async () => {
  expect(await createReportHtml({ photoNames: ["a.jpg"] })).toContain("no longer on the phone");
});

it("says so when photos exceed the limit", async () => {
  const photoNames = range(41).map((index) => `${index}.jpg`);

  const html = await createReportHtml({ photoNames }, photoNames);

  expect(html.match(/<img/g)).toHaveLength(40);
  expect(html).toContain("Photo 41 (Whole target) was left out");
});
