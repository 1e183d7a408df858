import { SUPPRESSOR_OFFSET } from "../../../dev/sample-data/sampleOffsets";
import {
  listErrorMessages,
  parseLoadTexts,
  parseRifleTexts,
} from "../../../test/factories/formValues";
import { createOffsetForm, createOffsetFormSchema } from "./offsetForm";

const BULLET = { weight: "140", muzzleVelocity: "826", bc: ".326", dragModel: "G7" };
const PELLET = {
  projectile: "pellet",
  weight: "8.44",
  muzzleVelocity: "240",
  pelletBc: ".021",
  dragModel: "G1",
};
const BAND = { bc: ".240", threshold: { text: "", unit: "m/s" } };
const BC_MESSAGE = "Enter a BC from 0.010 to 1.200.";

it.each([
  [{ bc: "" }, BC_MESSAGE],
  [{ bc: "", weight: "" }, BC_MESSAGE],
  [{ ...PELLET, pelletBc: "" }, BC_MESSAGE],
  [{ dragModel: "" }, "Choose G1 or G7. A BC that names neither is G1."],
  [{ bcBands: [BAND, BAND] }, "Another band starts at this velocity."],
  [{ powderSensitivity: "0.6" }, "Enter the temperature at which you measured the velocity."],
  [
    { ...PELLET, zero: { distance: "2000" } },
    "This load can't reach 2000 m. Choose a shorter zero.",
  ],
])("refuses a load with %j", (texts, expectedMessage) => {
  expect(listErrorMessages(parseLoadTexts({ ...BULLET, ...texts }))).toContain(expectedMessage);
});

it("saves a pellet without the powder values that its editor hides", () => {
  expect(parseLoadTexts({ ...PELLET, powderSensitivity: "0.6" }).data).toMatchObject({
    projectile: "pellet",
    powderSensitivity: undefined,
  });
});

it.each([
  ["31.5", "mm"],
  ["0.730", "in"],
])("saves a bullet length of %s in metric units as %s", (text, unit) => {
  expect(parseLoadTexts({ ...BULLET, bulletLength: text }).data.bulletLength).toEqual({
    text,
    unit,
  });
});

it.each([
  ["10", "in"],
  ["254", "mm"],
])("saves a twist of %s in metric units as %s", (text, unit) => {
  expect(parseRifleTexts({ sightHeight: "40", twist: text }).data.twist).toEqual({ text, unit });
});

it.each([
  ["6,5", "6.5"],
  ["", undefined],
])("saves a travel per turn of %j as %j", (travelPerTurn, expected) => {
  expect(parseRifleTexts({ sightHeight: "40", travelPerTurn }).data).toHaveProperty(
    "travelPerTurn",
    expected,
  );
});

it("refuses a second offset of the same name", () => {
  const form = { ...createOffsetForm(undefined, "MIL"), name: "suppressor" };

  expect(listErrorMessages(createOffsetFormSchema([SUPPRESSOR_OFFSET]).safeParse(form))).toEqual([
    "This load has an offset of that name. Choose another.",
  ]);
});
