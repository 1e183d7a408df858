import { screen } from "@testing-library/react-native";

import { fillFields, pressButton, pressSegment, pressSwitch } from "../actions";
import { addSession } from "../factories/log";
import { listButtonLabels, renderLog } from "../flows/log";
import { UNIT_SYSTEM_CASES } from "./unitSystemCases";

// MOA = in / (yd / 100 × 1.047) and MIL = mm / m. A tenth of a degree of latitude is 11.1 km.

describe.each(UNIT_SYSTEM_CASES)("$unitSystem", ({ unitSystem, selectValue }) => {
  const distanceUnit = selectValue("m", "yd");
  const addRecords = (database) => database.updatePreferences({ unitSystem });

  it("shows every typed field of a session", async () => {
    await renderLog({ addRecords });
    await pressButton("Log a session");
    await fillFields({ "Rounds fired": "30", "Distance 1": "300" });
    await pressButton("Add a group");
    await pressButton(/^Conditions/);
    await fillFields({
      "Group 1 distance": "100",
      "Group 1 size": selectValue("20,0", "1.8"),
      Temperature: "-5",
    });
    await pressButton("Save session");

    await pressButton(/30 rounds/);

    for (const label of [
      `Distances: 100, 300 ${distanceUnit}`,
      `Range 100 ${distanceUnit}, Shots 5, ${selectValue("Size 20.0 mm, MOA 0.69, MIL 0.20", "Size 1.8 in, MOA 1.72, MIL 0.50")}`,
      `Temperature: -5 ${selectValue("°C", "°F")}`,
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  it("shows every field of a field entry", async () => {
    jest.setSystemTime(new Date("2026-10-03T18:20"));
    await renderLog({ addRecords, section: "Field log" });
    await pressButton("Record a miss");
    await fillFields({ Distance: "140", Note: "Low" });
    await pressButton(/^Location/);
    await pressSwitch("Attach my location");

    await pressButton("Save entry");

    expect(listButtonLabels(/^Miss ·/)).toEqual([
      `Miss · 140 ${distanceUnit} · 3 Oct 2026 · 18:20 · Match rifle .308 · 51.23620, -0.57040 · Low`,
    ]);
  });

  it("shows the distance to a venue", async () => {
    await renderLog({ addRecords, section: "Venues" });
    await pressButton("Add venue");
    await fillFields({
      Name: "Near wood",
      "Max distance": "250",
      Latitude: "51.3362° N, 0.5704° W",
    });
    await pressSegment("Field");
    await pressButton("Save venue");

    await pressSegment("Distance");

    expect(listButtonLabels(/^Near wood/)).toEqual([
      `Near wood · ${selectValue("11.1 km", "6.9 mi")} · Field · up to 250 ${distanceUnit}`,
    ]);
  });
});

it("keeps the typed unit of a session in the other unit system", async () => {
  await renderLog({
    addRecords: (database) => {
      addSession(database, { distances: [{ text: "300", unit: "m" }] });
      database.updatePreferences({ unitSystem: "imperial" });
    },
  });
  await pressButton(/40 rounds/);
  await pressButton("Edit session");
  await pressButton("Add a group");
  await fillFields({ "Group 1 size": "3" });

  await pressButton("Save session");

  // 76.2 mm at 300 m are 0.254 MIL.
  expect(screen.getByLabelText(/^Range 300 m, Shots 5, Size 3 in, .* MIL 0\.25$/)).toBeVisible();
});
