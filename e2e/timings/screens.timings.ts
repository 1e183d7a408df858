import { range } from "d3-array";

import { fillFields, openTab, pressButton, pressSegment, selectOption } from "../actions";
import { chooseChronographFile, createPlainListFile } from "../chronographActions";
import { defineTimings } from "./defineTimings";

defineTimings("Solver", async (page, measure) => {
  await measure("input: step the distance", () => pressButton(page, "Increase distance"));
  await measure("input: type the distance", () => fillFields(page, { "Target distance": "875" }));
  await measure("open: wind sheet", () => pressButton(page, /^Wind:/));
  await measure("input: wind speed", () => fillFields(page, { "Wind speed": "7" }));
  await pressButton(page, "Done");
  await measure("open: drop table", () => pressButton(page, "Table"));
  await measure("input: table unit", () => pressSegment(page, "MOA"));
  await measure("input: table step", () => fillFields(page, { Step: "10" }));
  await pressButton(page, "Back");
  await measure("open: chart", () => pressButton(page, "Chart"));
  await pressButton(page, "Back");
  await measure("open: target", () => pressButton(page, "Target"));
  await measure("input: windage dial", () => pressButton(page, /click right/i));
  await pressButton(page, "Back");
  await measure("open: load chooser", () => pressButton(page, /^Selected load/));
  await measure("open: load editor", () => pressButton(page, "Edit load"));
  await measure("input: bullet length", () => fillFields(page, { Length: "1.4" }));
  await pressButton(page, "Save load");
  await pressButton(page, /^Selected load/);
  await measure("open: rifle list", () => pressButton(page, "All rifles"));
  await measure("open: rifle", () => pressButton(page, /^Match rifle/));
});

defineTimings("Long range", async (page, measure) => {
  await measure("open: shot details", () => pressButton(page, /^Shot details/));
  await pressButton(page, "Back");
  await measure("open: corrections", () => pressButton(page, /^Corrections/));
  await measure("input: spin drift", () =>
    page.getByRole("switch", { name: "Spin drift" }).click(),
  );
  await pressButton(page, "Back");
  await measure("open: truing", () => pressButton(page, /^Truing/));
  await measure("input: truing", () => fillFields(page, { "Elevation that hit": "4.8" }));
  await pressButton(page, "Back");
  await pressButton(page, "Discard");
  await measure("open: reticle", () => pressButton(page, /^Reticle/));
  await pressButton(page, "Back");
  await measure("open: hunting range", () => pressButton(page, /^Hunting range/));
  await fillFields(page, { "Vital diameter": "1" });
  await measure("input: vital zone", () => fillFields(page, { "Vital diameter": "15" }));
  await pressButton(page, "Back");
  await measure("open: range card", () => pressButton(page, /^Range card/));
});

defineTimings("Load Dev", async (page, measure) => {
  await measure("open: test list", () => openTab(page, "Load Dev"));
  await measure("open: planner", () => pressButton(page, "New test"));
  await fillFields(page, { "Start charge": "4", Step: "0.3" });
  await measure("input: start charge", () => fillFields(page, { "Start charge": "41" }));
  await pressButton(page, "Back");
  await pressButton(page, "Discard");
  await measure("open: test overview", () => pressButton(page, /^OCW · Powder B/));
  await measure("open: recording", () => pressButton(page, "Resume recording"));
  await measure("input: next charge", () => pressButton(page, "Next charge"));
  await measure("input: velocity", () => fillFields(page, { "Shot 1 velocity": "806" }));
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await measure("open: result", () => pressButton(page, /^OCW · Powder A/));
  await measure("open: correct details", () => pressButton(page, "Correct details"));
  await pressButton(page, "Measure on photo");
  await measure("open: photo measurement", () => pressButton(page, /^Use photo 1/));
  await measure("input: measured charge", () => pressButton(page, "Next charge"));
  await pressButton(page, "Back");
  await pressButton(page, "Import chronograph");
  await chooseChronographFile(page, createPlainListFile(range(800, 821)));
  await pressSegment(page, "m/s");
  await measure("open: chronograph preview", () => pressButton(page, "Preview"));
  await measure("input: drop a reading", () => pressButton(page, "Drop reading 1"));
});

defineTimings("Log", async (page, measure) => {
  await measure("open: sessions", () => openTab(page, "Log"));
  await measure("input: filter", () => selectOption(page, "Filter by rifle", "Match rifle .308"));
  await measure("open: session", () =>
    page
      .getByRole("button", { name: /^Heath Range/ })
      .first()
      .click(),
  );
  await measure("open: session editor", () => pressButton(page, "Edit session"));
  await measure("input: group size", () => fillFields(page, { "Group 1 size": "60" }));
  await pressButton(page, "Save session");
  await pressButton(page, "Back");
  await measure("open: field log", () => pressSegment(page, "Field log"));
  await measure("open: field entry", () => pressButton(page, "Record a hit"));
  await measure("open: field log after a save", () => pressButton(page, "Save entry"));
  await measure("open: venues", () => pressSegment(page, "Venues"));
});

defineTimings("Tools and More", async (page, measure) => {
  await measure("open: tools", () => openTab(page, "Tools"));
  await measure("open: wind effect", () => pressButton(page, /^Wind Effect/));
  await measure("input: wind range", () => fillFields(page, { "Up to": "14" }));
  await pressButton(page, "Back");
  await measure("open: converter", () => pressButton(page, "Temperature converter"));
  await measure("input: converter", () => fillFields(page, { Celsius: "-40" }));
  await measure("open: more", () => openTab(page, "More"));
  await measure("open: guidance", () => pressButton(page, /^Guidance/));
  await fillFields(page, { "Search the guidance": "p" });
  await measure("input: search", () => fillFields(page, { "Search the guidance": "pressure" }));
  await pressButton(page, "Back");
  await measure("open: backup", () => pressButton(page, /^Backup/));
  await pressButton(page, "Back");
  await measure("open: settings", () => pressButton(page, /^Settings/));
  await measure("input: unit system", () => pressSegment(page, "Imperial"));
  await measure("input: theme", () => pressSegment(page, /^Daylight/));
});
