import { range } from "d3-array";

import { fillFields, pressButton, pressSegment, selectOption } from "../actions";
import { chooseChronographFile, createPlainListFile } from "../chronographActions";
import { defineTimings } from "./defineTimings";

defineTimings("Solver", async (page, timer) => {
  await timer.measureButton("input: step the distance", "Increase distance");
  await timer.measureTyping("input: type the distance", "Target distance", "875");
  await timer.measureButton("open: wind sheet", /^Wind:/);
  await timer.measureTyping("input: wind speed", "Wind speed", "7");
  await pressButton(page, "Done");
  await timer.measureButton("open: drop table", "Table");
  await timer.measureSegment("input: table unit", "MOA");
  await timer.measureTyping("input: table step", "Step", "10");
  await pressButton(page, "Back");
  await timer.measureButton("open: chart", "Chart");
  await pressButton(page, "Back");
  await timer.measureButton("open: target", "Target");
  await timer.measureButton("input: windage dial", /click right/i);
  await pressButton(page, "Back");
  await timer.measureButton("open: load chooser", /^Selected load/);
  await timer.measureButton("open: load editor", "Edit load");
  await timer.measureTyping("input: bullet length", "Length", "1.4");
  await pressButton(page, "Save load");
  await pressButton(page, /^Selected load/);
  await timer.measureButton("open: rifle list", "All rifles");
  await timer.measureButton("open: rifle", /^Match rifle/);
});

defineTimings("Long range", async (page, timer) => {
  await timer.measureButton("open: shot details", /^Shot details/);
  await pressButton(page, "Back");
  await timer.measureButton("open: corrections", /^Corrections/);
  await timer.measurePress("input: spin drift", page.getByRole("switch", { name: "Spin drift" }));
  await pressButton(page, "Back");
  await timer.measureButton("open: truing", /^Truing/);
  await timer.measureTyping("input: truing", "Elevation that hit", "4.8");
  await pressButton(page, "Back");
  await pressButton(page, "Discard");
  await timer.measureButton("open: reticle", /^Reticle/);
  await pressButton(page, "Back");
  await timer.measureButton("open: hunting range", /^Hunting range/);
  await fillFields(page, { "Vital diameter": "1" });
  await timer.measureTyping("input: vital zone", "Vital diameter", "15");
  await pressButton(page, "Back");
  await timer.measureButton("open: range card", /^Range card/);
});

defineTimings("Load Dev", async (page, timer) => {
  await timer.measureTab("open: test list", "Load Dev");
  await timer.measureButton("open: planner", "New test");
  await fillFields(page, { "Start charge": "4", Step: "0.3" });
  await timer.measureTyping("input: start charge", "Start charge", "41");
  await pressButton(page, "Back");
  await pressButton(page, "Discard");
  await timer.measureButton("open: test overview", /^OCW · Powder B/);
  await timer.measureButton("open: recording", "Resume recording");
  await timer.measureButton("input: next charge", "Next charge");
  await timer.measureTyping("input: velocity", "Shot 1 velocity", "806");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await timer.measureButton("open: result", /^OCW · Powder A/);
  await timer.measureButton("open: correct details", "Correct details");
  await pressButton(page, "Measure on photo");
  await timer.measureButton("open: photo measurement", /^Use photo 1/);
  await timer.measureButton("input: measured charge", "Next charge");
  await pressButton(page, "Back");
  await pressButton(page, "Import chronograph");
  await chooseChronographFile(page, createPlainListFile(range(800, 821)));
  await pressSegment(page, "m/s");
  await timer.measureButton("open: chronograph preview", "Preview");
  await timer.measureButton("input: drop a reading", "Drop reading 1");
});

defineTimings("Log", async (page, timer) => {
  await timer.measureTab("open: sessions", "Log");
  await timer.measureAction("input: filter", () =>
    selectOption(page, "Filter by rifle", "Match rifle .308"),
  );
  await timer.measureButton("open: session", /^Heath Range/);
  await timer.measureButton("open: session editor", "Edit session");
  await timer.measureTyping("input: group size", "Group 1 size", "60");
  await pressButton(page, "Save session");
  await pressButton(page, "Back");
  await timer.measureSegment("open: field log", "Field log");
  await timer.measureButton("open: field entry", "Record a hit");
  await timer.measureButton("open: field log after a save", "Save entry");
  await timer.measureSegment("open: venues", "Venues");
});

defineTimings("Tools and More", async (page, timer) => {
  await timer.measureTab("open: tools", "Tools");
  await timer.measureButton("open: wind effect", /^Wind Effect/);
  await timer.measureTyping("input: wind range", "Up to", "14");
  await pressButton(page, "Back");
  await timer.measureButton("open: converter", "Temperature converter");
  await timer.measureTyping("input: converter", "Celsius", "-40");
  await timer.measureTab("open: more", "More");
  await timer.measureButton("open: guidance", /^Guidance/);
  await fillFields(page, { "Search the guidance": "p" });
  await timer.measureTyping("input: search", "Search the guidance", "pressure");
  await pressButton(page, "Back");
  await timer.measureButton("open: backup", /^Backup/);
  await pressButton(page, "Back");
  await timer.measureButton("open: settings", /^Settings/);
  await timer.measureSegment("input: unit system", "Imperial");
  await timer.measureSegment("input: theme", /^Daylight/);
});
