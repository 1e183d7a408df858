import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../actions";
import {
  exportReportHtml,
  renderLoadTestList,
  renderRecording,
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

  const recordOcw = async (photoAnswer = "No") => {
    const view = await renderRecording({ unitSystem, distance, shotsPerCharge: 2 });
    for (let chargeIndex = 0; chargeIndex < 3; chargeIndex += 1) {
      await fillFields({ "Shot 1 velocity": "1,097.5", "Shot 2 velocity": "1102,5" });
      await markGroup();
      await pressButton("Save charge");
      await pressButton(photoAnswer);
    }
    return view;
  };

  it("shows no group for one impact", async () => {
    await renderRecording({ unitSystem, distance });

    await tapTarget(4, 2);

    expect(screen.getByLabelText("Angle — MOA")).toBeVisible();
  });

  it("measures a group and its centre from the second tap", async () => {
    await renderRecording({ unitSystem, distance });

    await markGroup();

    expect(screen.getByLabelText(`Group ${groupSize}`)).toBeVisible();
    expect(
      screen.getByLabelText(
        selectValue("Centre 10 mm high, 10 right", "Centre 0.36 in high, 0.36 right"),
      ),
    ).toBeVisible();
  });

  it("shows each charge's group, vertical spread, average and SD", async () => {
    await recordOcw();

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
    const { services } = await recordOcw("Yes");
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

it("plans from values typed with a comma, without a leading zero and with a space", async () => {
  await renderLoadTestList();
  await pressButton("New test");
  await fillFields({ Powder: "N140", "Start charge": "40,1", Step: ".3", Charges: " 3" });

  await pressButton("Save plan");

  expect(screen.getByLabelText(/^Charge 40\.7 gr/)).toBeVisible();
});

it("leaves a missed reading of a round-robin OCW out of its charge's figures", async () => {
  await renderRecording();
  const rounds = [
    ["800", "806", "812"],
    ["802", "", "813"],
    ["804", "810", "814"],
  ];
  for (const [shotIndex, velocities] of rounds.entries()) {
    for (const velocity of velocities) {
      await fillFields({ [`Shot ${shotIndex + 1} velocity`]: velocity });
      await tapTarget(0, 15 * shotIndex);
      await pressButton("Next charge");
    }
  }

  await pressButton("Back");

  expect(
    screen.getByLabelText(/^Charge 41\.3 gr, Velocities 806 — 810 m\/s, Group 30\.0 mm/),
  ).toBeVisible();
});
