export const velocityStrings = {
  title: "Velocity string",
  new: "New string",
  edit: "Edit string",
  stringCount_one: "{{count}} velocity string",
  stringCount_other: "{{count}} velocity strings",
  sections: { tests: "Tests", strings: "Strings" },
  list: {
    emptyTitle: "No strings yet",
    emptyMessage:
      "Type or import a load's chronograph readings to get its real muzzle velocity and SD.",
    import: "Import",
    figures: "{{total}} shots · SD {{deviation}} · ES {{spread}}",
  },
  summary: {
    average: "Average of {{total}}",
    standardDeviation: "SD",
    extremeSpread: "ES",
    energy: "Energy",
  },
  shots: {
    title: "Shots",
    legend: "{{unit}} · band is one SD",
    summary: "Plot of {{total}} velocities in firing order, spread over {{spread}} {{unit}}",
  },
  readings: {
    title: "Readings",
    legend: "{{unit}} · tap to leave one out",
    toggleHint: "Leaves the reading out, or counts it again",
    counted: "Shot {{number}}, {{velocity}}",
    suspect: "Shot {{number}}, {{velocity}}, looks wrong",
    excluded: "Shot {{number}}, {{velocity}}, left out",
    suspectCount_one: "The reading marked ! looks wrong. Check it against your chronograph.",
    suspectCount_other: "{{count}} readings marked ! look wrong. Check them and their unit.",
  },
  load: {
    use: "Use as muzzle velocity",
    inUse: "In use",
    undo: "Undo",
    uses: "uses {{velocity}}",
    velocityAt: "{{velocity}} at {{temperature}}",
    trued: "trued",
    advertised: "advertised",
    undoHint: "Set from this string. Undo restores {{velocity}}.",
    truedBc: "This load has a trued BC. If you trued it with the earlier velocity, true it again.",
  },
  warnings: {
    suspect_one:
      "This average includes a reading that looks wrong. Tap it under Readings to leave it out.",
    suspect_other:
      "This average includes {{count}} readings that look wrong. Tap them under Readings to leave them out.",
    farFromLoad:
      "This average is far from the load's {{velocity}}. Check the string's unit and load.",
    question: "Use this average?",
    confirm: "Use anyway",
  },
  missingTemperature: {
    title: "What was the temperature?",
    message:
      "A powder sensitivity adjusts a velocity from the temperature it was measured at, and this string has none.",
    confirm: "Add it",
  },
  useBoth: {
    title: "Use this velocity too?",
    message:
      "A sensitivity needs a velocity measured at a known temperature. The load has none, so it also takes this string's {{velocity}}.",
    confirm: "Use both",
  },
  temperature: {
    title: "Temperature",
    strings: "{{total}} strings of this load",
    summary: "Plot of the average velocity of {{total}} strings against temperature",
    rates: {
      "m/s/°C": "{{value}} m/s per °C",
      "fps/°F": "{{value}} fps per °F",
      "fps/°C": "{{value}} fps per °C",
    },
    use: "Use as this load's powder sensitivity",
    inUse: "{{rate}} is this load's powder sensitivity.",
    tooClose:
      "Record strings of this load at temperatures at least {{span}} {{unit}} apart to measure its powder's sensitivity.",
    insignificant:
      "The scatter of these strings could explain this slope, so it isn't offered as a sensitivity. More shots or a wider range of temperatures would tell.",
    implausible:
      "No powder changes this much with temperature. Check each string's temperature, unit and load.",
  },
  editor: {
    noRifle: "A velocity string belongs to a load. Add your rifle and its load first.",
    shot: "Shot {{number}}",
    hint: "Type each velocity and tap +, or paste a list.",
    legend: "tap one to correct it",
    correctHint: "Corrects or removes the reading",
    add: "Add reading",
    update: "Update reading",
    remove: "Remove shot {{number}}",
    conditions: "Conditions",
    temperatureHint: "Of the ammunition, which is usually that of the air.",
    note: "Note",
    save: "Save string",
  },
  import: {
    seriesHint: "Tap the series of this load. Several are joined into one string.",
    readingCount_one:
      "That is {{count}} usable reading. A string holds {{minimum}} to {{maximum}}.",
    readingCount_other:
      "That is {{count}} usable readings. A string holds {{minimum}} to {{maximum}}.",
    skippedCount_one: "{{count}} shot in the file had no usable velocity and was skipped.",
    skippedCount_other: "{{count}} shots in the file had no usable velocity and were skipped.",
  },
  errors: {
    tooFew: "A string needs at least 2 readings that count.",
    tooMany: "A string holds at most {{maximum}} readings.",
    part: "“{{text}}”: {{error}}",
    shot: "Shot {{number}}: {{error}}",
  },
  delete: {
    label: "Delete string",
    question: "Delete this string?",
    message:
      "The string of {{day}} is deleted with its {{total}} readings. The load keeps the velocity it has now.",
  },
} as const;
