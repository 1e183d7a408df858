export const chronograph = {
  title: "Chronograph",
  open: "Import chronograph",
  file: {
    title: "Import velocities",
    message:
      "Save your chronograph's export to this phone, then choose it here. You can choose several files at once. You check every reading before anything changes.",
    chooseAnother: "Choose another file",
    tooMany: "Choose at most {{maximum}} files at a time.",
    namedRefusal: "“{{fileName}}” was skipped. {{message}}",
    count: "{{total}} files",
    formats: "Files",
    limits: "CSV to 1 MB · XLSX to 10 MB",
  },
  formats: {
    garmin: { name: "Garmin Xero", fileType: "FIT, CSV or XLSX" },
    labRadar: { name: "LabRadar", fileType: "Report CSV" },
    magnetoSpeed: { name: "MagnetoSpeed", fileType: "Log CSV" },
    athlon: { name: "Athlon", fileType: "XLSX" },
    chargeTable: { name: "Your own table", fileType: "Charge, Velocity" },
    plainList: { name: "Any other", fileType: "One velocity per line" },
  },
  selectAll: "All",
  selectNone: "None",
  readingCount_one: "{{count}} reading",
  readingCount_other: "{{count}} readings",
  unit: {
    title: "Which unit?",
    message: "The file doesn't say. Choose the unit your chronograph was set to.",
  },
  series: {
    title: "Series",
    selection: "{{selected}} of {{total}} chosen",
    hint: "Tap this test's series in the order you fired them. A series with a charge in its name goes to that charge.",
    numbered: "Series {{number}}",
    count: "{{total}} series",
    confirm: "Preview",
  },
  firingOrder: "Firing order",
  modes: {
    sequential: {
      name: "In order",
      hint: "All the shots of one charge, then the next charge.",
      hint_variant: "All the shots of one variant, then the next variant.",
    },
    "round-robin": {
      name: "Round-robin",
      hint: "One shot of each charge, then round again.",
      hint_variant: "One shot of each variant, then round again.",
    },
    "per-series": {
      name: "By series",
      hint: "Each series goes to the charge in its name, or else to the next one.",
      hint_variant: "Each series goes to the variant in its name, or else to the next one.",
    },
  },
  charges: { legend: "average {{unit}}", skipped: "skip" },
  notices: {
    noCharges: "Tap the charges that these readings belong to.",
    noCharges_variant: "Tap the variants that these readings belong to.",
    complete: "The number of readings matches the number of shots.",
    surplusCount_one: "{{count}} reading is left over. Drop any sighter or fouler.",
    surplusCount_other: "{{count}} readings are left over. Drop any sighters or foulers.",
    missingCount_one:
      "{{count}} shot gets no reading. If the chronograph missed it, insert it where it was fired.",
    missingCount_other:
      "{{count}} shots get no reading. If the chronograph missed any, insert them where they were fired.",
    replacedCount_one: "{{count}} velocity already in this test will be replaced.",
    replacedCount_other: "{{count}} velocities already in this test will be replaced.",
    stoppedCharge:
      "If you stopped firing {{charge}}, insert a missed shot for each round that left it out.",
  },
  readings: {
    title: "Readings",
    hint: "+ missed shot · × drop",
    name: "reading {{number}}",
    insertedName: "the inserted shot",
    missed: "Missed shot",
    target: "{{charge}} · shot {{number}}",
    dropped: "Dropped",
    markedMissed: "Marked missed",
    surplus: "Left over",
    insert: "Insert a missed shot before {{name}}",
    drop: "Drop {{name}}",
    restore: "Restore {{name}}",
    replaces: "Replaces {{velocity}}",
    clears: "Clears {{velocity}}",
    discardMessage: "Dropped readings come back, and inserted shots are removed.",
  },
  suspects: {
    message_one:
      "{{count}} reading looks wrong. Drop it if it wasn't a shot of this test, or mark it missed if it was misread.",
    message_other:
      "{{count}} readings look wrong. Drop them if they weren't shots of this test, or mark them missed if they were misread.",
    drop_one: "Drop it",
    drop_other: "Drop them",
    markMissed: "Mark missed",
  },
  suspectReasons: {
    outlier: "Far from the other readings",
    "out-of-range": "Too slow or too fast to count in the figures",
  },
  confirm_one: "Import {{count}} velocity",
  confirm_other: "Import {{count}} velocities",
  replace: {
    question_one: "Replace {{count}} velocity?",
    question_other: "Replace {{count}} velocities?",
    message: "This can't be undone. Impacts, flyers and photos stay as they are.",
    confirm: "Replace",
  },
  imported_one: "{{count}} velocity imported.",
  imported_other: "{{count}} velocities imported.",
  sheetError: "Sheet “{{sheetName}}”. {{message}}",
  errors: {
    damagedFitFile: "This FIT file is damaged or incomplete. Copy it from the chronograph again.",
    fitFileWithoutShots:
      "This FIT file has no shots in it. Choose another of the Xero's shot sessions.",
    fitFileTooLarge:
      "This FIT file is over {{limit}} KB, too large for a shot session. Choose one from the Xero.",
    labRadarTrack:
      "This is LabRadar's track of a single shot. Choose the series report, such as “SR0001 Report.csv”.",
    unknownFormat:
      "This isn't a Garmin Xero, LabRadar, MagnetoSpeed or Athlon export, a table headed like “Charge, Velocity” or “Charge, V1, V2”, or a list with one velocity per line.",
    ambiguousColumns:
      "Both “{{first}}” and “{{second}}” hold velocities. Remove one column, or head them V1 and V2 if they are two shots.",
    noVelocities:
      "There are no velocities under the headings in row {{rowNumber}}. Write each like 2810 or 856.5.",
    invalidCharge: "Row {{rowNumber}}: “{{text}}” isn't a charge. Correct it or remove the row.",
    missingCharge: "Row {{rowNumber}} has a velocity but no charge. Add it or remove the row.",
    unlabelledNumber:
      "Row {{rowNumber}}: “{{text}}” has no heading above it. Give each column one, and write decimals like 41.5.",
    editedColumns:
      "The columns headed in row {{rowNumber}} have been moved, renamed or removed. Put them back, or choose the original export.",
    noShots: "This export has no shots in it. Choose another session.",
    invalidVelocity: "Row {{rowNumber}}: “{{text}}” isn't a velocity. Correct or remove it.",
    ambiguousVelocity:
      "Row {{rowNumber}}: “{{text}}” can be read in two ways. Write each velocity like 2810 or 856.5.",
    missingShotNumber:
      "Row {{rowNumber}} has a velocity but no shot number. Number it or remove it.",
    unreadableRow:
      "Row {{rowNumber}}: “{{text}}” is among the shots, but isn't written like them. Correct or remove it.",
    shotOutsideTable:
      "Row {{rowNumber}} looks like a shot, but it is below the dashes that end the series. Move it or remove it.",
    unsupportedUnit:
      "The velocities are in {{unit}}. Set the chronograph to fps or m/s and export again.",
    mixedUnits: "One series in this file has both fps and m/s. Use a single unit for each series.",
  },
} as const;
