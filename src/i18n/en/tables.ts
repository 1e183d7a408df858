export const tables = {
  file: {
    choose: "Choose file",
    reading: "Reading file",
    refused: "Nothing was imported",
    unreadable: "This file couldn't be opened. Save it to this phone and choose it again.",
  },
  errors: {
    fileTooLarge: "This file is over the {{limit}} MB limit. Export fewer sessions at a time.",
    workbookTooLarge:
      "The sheets in this workbook unpack to more than {{limit}} MB. Export fewer sessions at a time.",
    tooManyRows: "This file has more than {{limit}} rows. Export fewer sessions at a time.",
    tooManyCells:
      "The sheets in this workbook span more than {{limit}} cells. Delete any stray cells or rows far from the table.",
    emptyFile: "This file is empty. Export the session again.",
    notUtf8:
      "This file isn't UTF-8 text or an XLSX workbook. Choose the original export, or save it as “CSV UTF-8”.",
    legacyWorkbook:
      "This is an old-style (.xls) or password-protected workbook. Export it as CSV, or save it as XLSX without a password.",
    damagedWorkbook:
      "This file is a damaged workbook or another kind of ZIP archive. Unzip it, or export it again.",
  },
  csv: {
    export: "Export CSV",
    failed: "The CSV file couldn't be exported. Nothing was changed. Try again.",
    sessionsTitle: "Boreline sessions",
    groupDistances: "Group distances",
    groupShots: "Group shots",
    groupSizes: "Group sizes",
    latitude: "Latitude",
    longitude: "Longitude",
    elevation: "Elevation up",
    windage: "Windage right",
    velocity: "Velocity",
    stringTitle: "Velocities {{day}} {{loadName}}",
    excluded: "Excluded",
    variant: "Variant",
    charge: "Charge",
    shot: "Shot",
    impact: { x: "Impact right", y: "Impact up" },
    flyer: "Flyer",
    pressureSigns: "Pressure signs",
    yes: "Yes",
    no: "No",
  },
  incoming: {
    unnamed: "Shared file",
    deferred: "The file opens when you have finished here.",
    refused: "This file can't be opened",
    kinds:
      "Boreline opens chronograph and ShotMarker exports, spreadsheets with Date and Rounds columns, shared rifles and loads, and backups. For other spreadsheets, press Import in the Log.",
    unreadable:
      "Boreline couldn't read it from the other app. Check that this phone has space, and send it again.",
    close: "Close",
    destination: {
      title: "Add velocities",
      question: "Where do they belong?",
      message: "{{fileName}} holds chronograph readings. You check them before anything is saved.",
      tests: "Or into a test",
      string: "A new velocity string",
      stringDetail: "The average and spread of one load",
      noRifle:
        "Velocities are kept with a load. Add your rifle and its load, and the file is still here.",
    },
  },
} as const;
