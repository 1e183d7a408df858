const EXPORT_ADVICE = "In ShotMarker, export your saved strings as CSV.";

export const shotMarker = {
  title: "ShotMarker",
  open: "Import ShotMarker file",
  file: {
    title: "Import from ShotMarker",
    message: `${EXPORT_ADVICE} Choose that file here, and every shot is plotted and scored.`,
    limits:
      "A CSV file of up to 1 MB, also one that a spreadsheet saved again. The .tar export can't be read.",
  },
  strings: {
    title: "Pick your strings",
    untitled: "String {{number}}",
    shooters: { L: "Left shooter", M: "Middle shooter", R: "Right shooter" },
    selectedCount: "{{selectedCount}} of {{totalCount}}",
    imported: "Already in your score book",
    tooLong:
      "Over the limit of {{maximumShotCount}} shots to count or {{maximumSighterCount}} sighters",
    otherFile: "Other file",
  },
  details: {
    missingFace: "The file doesn't name the face or the distance. Choose what you shot.",
    unknownFace:
      "Boreline doesn't have the face “{{face}}” with these scores. Choose the closest one. ShotMarker's scores are kept.",
    sharedFace:
      "This applies to {{stringCount}} strings. Import those of another distance separately.",
    missingDate: "The file has no clear date. Set the day you shot.",
    import: "Import",
    imported_one: "{{count}} string imported",
    imported_other: "{{count}} strings imported",
  },
  errors: {
    tarArchive: `This is a .tar archive, which Boreline can't read. ${EXPORT_ADVICE}`,
    otherFileType: `This isn't a CSV file that Boreline can read. ${EXPORT_ADVICE} From a spreadsheet, save as “CSV UTF-8”.`,
    noShots: `This file has no shots under the headings id, score, x mm and y mm. ${EXPORT_ADVICE}`,
    badId:
      "Row {{rowNumber}} has the id “{{text}}”, where one like 7, S1 or RS1 belongs. Correct it, or export the CSV again.",
    badPosition:
      "Row {{rowNumber}} has “{{text}}” where a position in mm belongs. Correct it, or export the CSV again.",
  },
} as const;
