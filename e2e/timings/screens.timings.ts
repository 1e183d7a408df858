import { range } from "d3-array";

import {
  fillFields,
  getButton,
  getSegment,
  getTab,
  openTab,
  pressButton,
  pressButtons,
  pressSegment,
} from "../actions";
import { chooseChronographFile, createPlainListFile } from "../chronographActions";
import { defineTimings } from "./defineTimings";

defineTimings("Solver", async (page, { timeOpening, timePresses, timeTyping }) => {
  const closeSheet = () => pressButton(page, "Done");
  const returnToChooser = () => pressButtons(page, "Back", /^Selected load/);

  await timePresses("step the distance", getButton(page, "Increase distance"));
  await timeTyping("type the distance", "Target distance", ["875", "430", "720"]);
  await timeOpening("wind sheet", getButton(page, /^Wind:/), closeSheet);
  await timeTyping("wind speed", "Wind speed", ["7", "3", "5"]);
  await closeSheet();
  await timeOpening("drop table", getButton(page, "Table"));
  await timePresses("table unit", getSegment(page, "MOA"), getSegment(page, "cm"));
  await timeTyping("table step", "Step", ["10", "25", "50"]);
  await pressButton(page, "Back");
  await timeOpening("chart", getButton(page, "Chart"));
  await pressButton(page, "Back");
  await timeOpening("target", getButton(page, "Target"));
  await timePresses("windage dial", getButton(page, /click right/i));
  await pressButton(page, "Back");
  await timeOpening("load chooser", getButton(page, /^Selected load/), closeSheet);
  await timeOpening("load editor", getButton(page, "Edit load"), returnToChooser);
  await timeTyping("muzzle velocity", "Muzzle velocity", ["840", "845", "850"]);
  await timeOpening("bullet library", getButton(page, "Find your bullet"));
  await timeTyping("bullet search", "Search bullets", ["6.5 140", "308 175", "hornady eldx"]);
  await pressButton(page, "Back");
  await pressButtons(page, "Save load", /^Selected load/);
  await timeOpening("rifle list", getButton(page, "All rifles"), returnToChooser);
  await timeOpening("rifle", getButton(page, /^Match rifle/));
  await timeOpening("barrel", getButton(page, /^Round count/));
  await pressButton(page, "Back");
  await timeOpening("load", getButton(page, /^175 gr match/));
});

defineTimings("Range day", async (page, { timeOpening, timePresses }) => {
  const returnToTools = () => pressButtons(page, "Back", "All");

  await timeOpening("stage list", getButton(page, "Stages"));
  await timeOpening("stage card", getButton(page, /\d+ targets/).first());
  await timePresses("stage row", getButton(page, /^Target 2,/), getButton(page, /^Target 3,/));
  await pressButtons(page, "Back", "Back", "All");
  await timeOpening("sight in", getButton(page, /^Sight in/), returnToTools);
  await returnToTools();
  await timeOpening("hit chance", getButton(page, /^Hit chance/), returnToTools);
  await timePresses("hit chance range", getButton(page, /^Increase/));
  await openTab(page, "Load Dev");
  await timeOpening("string list", getSegment(page, "Strings"), () => pressSegment(page, "Tests"));
  await timeOpening("string", getButton(page, /^175 gr match, /).first());
  await openTab(page, "Log");
  await getButton(page, /^Heath Range/)
    .first()
    .click();
  await timeOpening("score book", getButton(page, /Not finished/));
});

defineTimings("Long range", async (page, { timeOpening, timePresses, timeTyping }) => {
  const timeToolOpening = async (name, toolName) => {
    await pressButton(page, "All");
    await timeOpening(name, getButton(page, toolName), () => pressButtons(page, "Back", "All"));
  };

  await timeToolOpening("shot details", /^Shot details/);
  await pressButton(page, "Back");
  await timeToolOpening("corrections", /^Corrections/);
  await timePresses("spin drift", page.getByRole("switch", { name: "Spin drift" }));
  await pressButton(page, "Back");
  await timeToolOpening("truing", /^Truing/);
  await timeTyping("truing", "Elevation that hit", ["4.8", "4.9", "4.5"]);
  await pressButtons(page, "Back", "Discard");
  await timeToolOpening("reticle", /^Reticle/);
  await pressButton(page, "Back");
  await timeToolOpening("hunting range", /^Hunting range/);
  await fillFields(page, { "Vital diameter": "1" });
  await timeTyping("vital zone", "Vital diameter", ["15", "20", "12"]);
  await pressButton(page, "Back");
  await timeToolOpening("range card", /^Range card/);
});

defineTimings("Load Dev", async (page, { timeOpening, timePresses, timeTyping }) => {
  await timeOpening("test list", getTab(page, "Load Dev"), () => openTab(page, "Solver"));
  await timeOpening("planner", getButton(page, "New test"));
  await fillFields(page, { "Start charge": "4", Step: "0.3" });
  await timeTyping("start charge", "Start charge", ["41", "42", "40.5"]);
  await pressButtons(page, "Back", "Discard");
  await timeOpening("test overview", getButton(page, /^OCW · Powder B/));
  await timeOpening("recording", getButton(page, "Resume recording"));
  await timePresses("next charge", getButton(page, "Next charge"));
  await timeTyping("velocity", "Shot 1 velocity", ["826", "827", "828"]);
  await pressButtons(page, "Back", "Back");
  await timeOpening("result", getButton(page, /^OCW · Powder A/));
  await timeOpening("correct details", getButton(page, "Correct details"));
  await pressButton(page, "Measure on photo");
  await timeOpening("photo measurement", getButton(page, /^Use photo 1/), () =>
    pressButtons(page, "Back", "Measure on photo"),
  );
  await timePresses("measured charge", getButton(page, "Next charge"));
  await pressButtons(page, "Back", "Import chronograph");
  await chooseChronographFile(page, createPlainListFile(range(800, 821)));
  await pressSegment(page, "m/s");
  await timeOpening("chronograph preview", getButton(page, "Preview"));
  await timePresses("drop a reading", getButton(page, /^Drop reading/).first());
});

defineTimings("Log", async (page, { timeOpening, timeSelection, timeTyping }) => {
  const openSessions = () => pressSegment(page, "Sessions");

  await timeOpening("sessions", getTab(page, "Log"), () => openTab(page, "Solver"));
  await timeSelection("filter", page.getByRole("combobox", { name: "Filter by rifle" }), [
    "Match rifle .308",
    "All rifles",
    "Match rifle .308",
  ]);
  await timeOpening("session", getButton(page, /^Heath Range/).first());
  await timeOpening("session editor", getButton(page, "Edit session"));
  await timeTyping("group size", "Group 1 size", ["60", "45", "50"]);
  await pressButtons(page, "Save session", "Back");
  await timeOpening("field log", getSegment(page, "Field log"), openSessions);
  await timeOpening("field entry", getButton(page, "Record a hit"), () =>
    pressButton(page, "Save entry"),
  );
  await timeOpening("field log after a save", getButton(page, "Save entry"), () =>
    pressButton(page, "Record a hit"),
  );
  await timeOpening("venues", getSegment(page, "Venues"), openSessions);
});

defineTimings("Tools and More", async (page, { timeOpening, timePresses, timeTyping }) => {
  const openSolver = () => openTab(page, "Solver");

  await timeOpening("tools", getTab(page, "Tools"), openSolver);
  await timeOpening("wind effect", getButton(page, /^Wind Effect/));
  await timeTyping("wind range", "Up to", ["14", "8", "12"]);
  await pressButton(page, "Back");
  await timeOpening("converter", getButton(page, "Temperature converter"));
  await timeTyping("converter", "Celsius", ["-40", "21", "37"]);
  await timeOpening("more", getTab(page, "More"), openSolver);
  await timeOpening("guidance", getButton(page, /^Guidance/));
  await fillFields(page, { "Search the guidance": "p" });
  await timeTyping("search", "Search the guidance", ["pressure", "wind", "zero"]);
  await pressButton(page, "Back");
  await timeOpening("backup", getButton(page, /^Backup/));
  await pressButton(page, "Back");
  await timeOpening("settings", getButton(page, /^Settings/));
  await timePresses("unit system", getSegment(page, "Imperial"), getSegment(page, "Metric"));
  await timePresses("theme", getSegment(page, /^Daylight/), getSegment(page, /^Night/));
});
