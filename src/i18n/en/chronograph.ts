export const chronograph = {
  title: "Chronograph",
  open: "Import chronograph",
  sheetError: "Sheet “{{sheetName}}”. {{message}}",
  errors: {
    fileTooLarge: "This file is over the {{limitMb}} MB limit. Export fewer sessions at a time.",
    workbookTooLarge:
      "The sheets in this workbook unpack to more than {{limitMb}} MB. Export fewer sessions at a time.",
    tooManyRows: "This file has more than {{limit}} rows. Export fewer sessions at a time.",
    tooManyCells:
      "The sheets in this workbook span more than {{limit}} cells. Delete any stray cells far from the shots.",
    emptyFile: "This file is empty. Export the session again.",
    notUtf8:
      "This file isn't UTF-8 text or an XLSX workbook. Choose the original export, or save it as “CSV UTF-8”.",
    legacyWorkbook:
      "This is an old-style (.xls) or password-protected workbook. Export the session as CSV, or save it as XLSX without a password.",
    fitFile: "This is a Garmin FIT file. Export the session from ShotView as CSV instead.",
    damagedWorkbook:
      "This file is a damaged workbook or another kind of ZIP archive. Unzip it, or export the session again.",
    labRadarTrack:
      "This is LabRadar's track of a single shot. Choose the series report, such as “SR0001 Report.csv”.",
    unknownFormat:
      "This isn't a Garmin Xero, LabRadar, MagnetoSpeed or Athlon export, or a list with one velocity per line.",
    editedColumns:
      "The columns headed in row {{rowNumber}} have been moved, renamed or removed. Put them back, or choose the original export.",
    noShots: "This export has no shots in it. Choose another session.",
    invalidVelocity: "Row {{rowNumber}}: “{{text}}” isn't a velocity. Correct or remove it.",
    ambiguousVelocity:
      "Row {{rowNumber}}: “{{text}}” can be read in two ways. Write each velocity like 2810 or 856.5.",
    missingShotNumber:
      "Row {{rowNumber}} has a velocity but no shot number. Number it or remove it.",
    shotOutsideTable:
      "Row {{rowNumber}} looks like a shot, but it is below the dashes that end the series. Move it or remove it.",
    unsupportedUnit:
      "The velocities are in {{unit}}. Set the chronograph to fps or m/s and export again.",
    mixedUnits: "One series in this file has both fps and m/s. Use a single unit for each series.",
  },
} as const;
