import { screen } from "@testing-library/react-native";

import { fillFields, getField, openTab, pressButton } from "../actions";
import { encodeLines } from "../factories/chronographFile";
import { chooseFiles } from "../flows/chronograph";
import {
  exportReportHtml,
  renderRecording,
  renderResult,
  saveChargeWithVelocities,
  tapTarget,
} from "../flows/loadDevelopment";
import { selectUnitSystem } from "../flows/solver";
import { UNIT_SYSTEM_CASES } from "./unitSystemCases";

// One MIL is 100 mm at 100 m, and 3.6 in at 100 yd. `tapTarget` takes hundredths of a MIL in both.

/** 0.2 MIL across and 0.16 MIL high, with its centre 0.1 MIL right of and above the aim point. */
const GROUP_POINTS = [
  [4, 2],
  [16, 18],
];

describe.each(UNIT_SYSTEM_CASES)("$unitSystem", ({ unitSystem, selectValue }) => {
  const distance = { text: "100", unit: selectValue("m", "yd") };
  const velocityUnit = selectValue("m/s", "fps");
  const groupSize = selectValue("20.0 mm", "0.72 in");

  const markGroup = async () => {
    for (const point of GROUP_POINTS) await tapTarget(...point);
  };

  const renderRecordedOcw = () => {
    // The impacts are in mm, so those of a test in yards are scaled to the same angle.
    const shots = GROUP_POINTS.map((point) => ({
      velocity: 800,
      impact: point.map((value) => value * selectValue(1, 0.9144)),
    }));
    const charges = ["a.jpg", "b.jpg", "c.jpg"].map((name) => ({ shots, photoNames: [name] }));
    return renderResult({ unitSystem, distance, shotsPerCharge: 2, charges });
  };

  it("measures a group and its centre from the second tap", async () => {
    await renderRecording({ unitSystem, distance });
    await tapTarget(...GROUP_POINTS[0]);
    expect(screen.getByLabelText("Angle — MOA")).toBeVisible();

    await tapTarget(...GROUP_POINTS[1]);

    expect(screen.getByLabelText("Angle 0.69 MOA")).toBeVisible();
    expect(screen.getByLabelText(`Group ${groupSize}`)).toBeVisible();
    expect(
      screen.getByLabelText(
        selectValue("Centre 10 mm high, 10 right", "Centre 0.36 in high, 0.36 right"),
      ),
    ).toBeVisible();
  });

  it("shows each charge's group, vertical spread, average and SD", async () => {
    const saved = { recordedAt: "2027-01-02T12:00:00.000Z" };
    await renderRecording({ unitSystem, distance, shotsPerCharge: 2, charges: [{}, {}, saved] });
    for (let chargeIndex = 0; chargeIndex < 2; chargeIndex += 1) {
      await markGroup();
      await saveChargeWithVelocities(["1,097.5", "1102,5"]);
      await pressButton("No");
    }

    // The sample SD of two values 5 apart is 5 ÷ √2.
    expect(screen.getByRole("button", { name: /^Charge 41\.3 gr/ })).toHaveAccessibleName(
      `Charge 41.3 gr, Avg 1100.0 ${velocityUnit}, SD 3.5 ${velocityUnit}, ES 5.0 ${velocityUnit}, Group ${groupSize}, Group 0.69 MOA`,
    );
    expect(
      screen.getByLabelText(
        `Vertical spread against charge: from ${selectValue("16 to 16 mm", "0.6 to 0.6 in")}`,
        { exact: false },
      ),
    ).toBeVisible();
  });

  it("exports corrected details, the charts and each charge's photo", async () => {
    const { services } = await renderRecordedOcw();
    await pressButton("Correct details");
    await fillFields({ "Distance shot": "200", "Charge 2": "41.35" });
    await pressButton("Save details");

    const html = await exportReportHtml(services);

    expect(html.match(/<td[^>]*>0\.34<\/td>/g)).toHaveLength(3);
    expect(html.match(/<svg/g)).toHaveLength(3);
    expect(html.match(/(?<=<figcaption>)[^<]+/g)).toEqual(["41.0 gr", "41.35 gr", "41.6 gr"]);
  });

  it("keeps the entries of a recording when the unit system changes", async () => {
    await renderRecording({ unitSystem, distance });
    await fillFields({ "Shot 1 velocity": selectValue("304.8", "1000") });
    await markGroup();
    await pressButton("Back");

    await selectUnitSystem(selectValue("Imperial", "Metric"), "Load Dev");

    expect(screen.getByLabelText(`Distance shot 100 ${distance.unit}`)).toBeVisible();
    expect(screen.getByRole("button", { name: /^Charge 41\.0 gr/ })).toHaveAccessibleName(
      `Charge 41.0 gr, Velocities ${selectValue("1000.0 — — fps, Group 0.79 in", "305 — — m/s, Group 18.3 mm")}`,
    );
  });
});

it("makes a load for the solver from imported velocities", async () => {
  const { services } = await renderResult({ shotsPerCharge: 2 });
  await pressButton("Correct details");
  await pressButton("Import chronograph");
  await chooseFiles(services, {
    "a.csv": encodeLines(["Velocity (m/s)", 810, 815, 820, 812, 817, 822]),
  });
  await pressButton("Import 6 velocities");
  await pressButton("Back");

  await pressButton(/^Charge 41\.6 gr/);
  await pressButton("Use this charge");
  expect(getField("Muzzle velocity")).toHaveDisplayValue("821");
  await fillFields({ "Zero height": "0" });
  await pressButton("Save load");
  await openTab("Solver");

  expect(screen.getByRole("button", { name: /41\.6 gr Powder A/ })).toBeVisible();
});
