import { listProjectiles } from "../../../services/projectile-library";
import { getDisplayUnits } from "../../../units/unitSystem";
import { BC_RULE, createLoadForm, isVelocityAdvertised } from "../../../validation";
import { applyProjectileChoice } from "./applyProjectileChoice";

const units = getDisplayUnits({ unitSystem: "imperial" });
const BLANK_FORM = createLoadForm({ units });
const MEASURED_FORM = { ...BLANK_FORM, muzzleVelocity: { text: "2650", unit: "fps" } };
const CARTRIDGE_ID = "berger-elite-hunter-338-lapua-mag-300gr";
const BANDED_BULLET_ID = "sierra-varmintking-spt-224-55gr";
const BOX_CHOICE = {
  source: "box",
  bc: "0.410",
  dragModel: "G1",
  muzzleVelocity: { text: "2700", unit: "fps" },
};

const chooseRow = (projectileId, form = BLANK_FORM) =>
  applyProjectileChoice(form, { source: "library", projectileId }, units);

it("copies the name, size and G7 BC of a bullet, and keeps a typed velocity", () => {
  expect(chooseRow("berger-hybrid-target-308-200gr", MEASURED_FORM)).toMatchObject({
    name: "200 gr Berger Hybrid Target",
    weight: { text: "200", unit: "gr" },
    diameter: { text: "0.308", unit: "in" },
    bulletLength: { text: "1.489", unit: "in" },
    bc: "0.316",
    dragModel: "G7",
    muzzleVelocity: { text: "2650" },
  });
});

it.each([
  ["sierra-gameking-sbt-308-165gr", { dragModel: "G7", bc: "0.207", bcBands: [] }],
  [
    BANDED_BULLET_ID,
    {
      dragModel: "G1",
      bcBands: [
        { bc: "0.237", threshold: { text: "2800", unit: "fps" } },
        { bc: "0.239" },
        { bc: "0.230" },
      ],
    },
  ],
  ["nosler-accubond-308-150gr", { dragModel: "G1", bc: "0.435", bcBands: [] }],
  ["hn-hornet-177-9-57gr", { projectile: "pellet", dragModel: "G1", pelletBc: "0.016", bc: "" }],
])("takes the best published BC of %s", (id, expected) => {
  expect(chooseRow(id)).toMatchObject(expected);
});

it("marks a cartridge's velocity as advertised until it is edited", () => {
  const form = chooseRow(CARTRIDGE_ID);

  expect(form).toMatchObject({
    muzzleVelocity: { text: "2725", unit: "fps" },
    advertisedVelocity: { barrelLengthIn: 26 },
  });
  expect(isVelocityAdvertised(form)).toBe(true);
  expect(isVelocityAdvertised({ ...form, muzzleVelocity: { text: "2724", unit: "fps" } })).toBe(
    false,
  );
});

it("leaves nothing of an earlier choice", () => {
  const earlierForm = chooseRow(BANDED_BULLET_ID, chooseRow(CARTRIDGE_ID));

  expect(chooseRow("hornady-cx-224-70gr", earlierForm)).toEqual(chooseRow("hornady-cx-224-70gr"));
});

it("replaces bands with the BC from the box", () => {
  const form = applyProjectileChoice(chooseRow(BANDED_BULLET_ID), BOX_CHOICE, units);

  expect(form).toMatchObject({ bc: "0.410", bcBands: [], muzzleVelocity: { text: "2700" } });
});

it("prefers a typed velocity to the one on the box", () => {
  expect(applyProjectileChoice(MEASURED_FORM, BOX_CHOICE, units).muzzleVelocity.text).toBe("2650");
});

it.each([true, false])("questions no BC of the library; diameter given: %s", (hasDiameter) => {
  const questionedRows = listProjectiles().filter(({ bc, dragModel, weightGr, diameterIn }) =>
    BC_RULE.findQuestion({
      bc,
      dragModel,
      weight: { text: weightGr, unit: "gr" },
      diameter: hasDiameter ? { text: diameterIn, unit: "in" } : undefined,
    }),
  );

  expect(questionedRows).toEqual([]);
});
