export const backup = {
  title: "Backup",
  dataSection: "Your data",
  link: "Export and import",
  contents: "On this phone",
  contentsNote:
    "An export is one file with all of this and your settings. It isn't encrypted and holds any locations you logged, so keep it private.",
  currentColumn: "Now",
  nothingChanged: "Nothing on this phone was changed.",
  sections: {
    rifles: "Rifles",
    loads: "Loads",
    zeros: "Zeros",
    barrels: "Barrels",
    cleanings: "Cleanings",
    loadTests: "Load tests",
    chargeResults: "Charges",
    velocityStrings: "Velocity strings",
    venues: "Venues",
    stages: "Stages",
    shootingSessions: "Sessions",
    scoredStrings: "Scored strings",
    fieldEntries: "Field log",
    photos: "Photos",
    preferences: "Settings",
    solverDraft: "Solver inputs",
    exportedAt: "Export date",
    schemaVersion: "Schema version",
  },
  lastExport: {
    label: "Last export",
    never: "Never",
    age_zero: "Today",
    age_one: "Yesterday",
    age_other: "{{count}} days ago",
    summary: "Last export: {{date}}",
    overdue: "Export due",
    overdueAdvice:
      "No export holds your changes since {{date}}. If you lose this phone, they are gone.",
    neverSummary: "Last export: never",
    advice:
      "Your records stay on this phone, so an export is your only backup. Save the file somewhere else.",
  },
  progress: {
    collecting: "Collecting your records",
    writing: "Writing the backup",
    saving: "Choose where to save it",
    sharing: "Choose where to send it",
    checking: "Checking the backup",
    replacing: "Importing your records",
    percent: "{{percent}}%",
    advice: "Keep Boreline open. Cancelling leaves your records as they are.",
  },
  export: {
    action: "Export",
    share: "Share instead",
    shareNote:
      "Boreline can't tell whether a shared file arrived, so sharing doesn't count as an export.",
    saved: "Backup saved.",
    failed: "Not exported",
    omissionsTitle: "Some data can't be exported",
    omittedRecords_one: "1 record can't be read.",
    omittedRecords_other: "{{count}} records can't be read.",
    omittedPhotos_one: "1 photo is missing or too large.",
    omittedPhotos_other: "{{count}} photos are missing or too large.",
    omissionsMessage: "The backup will hold everything else. Keep your older backups too.",
    omissionsConfirm: "Export the rest",
  },
  import: {
    action: "Import",
    title: "Import",
    failed: "Not imported",
    column: "Backup",
    warningTitle: "This replaces everything",
    warningMessage: "The records, photos and settings on this phone are deleted, not merged.",
    nothingToReplace:
      "This phone has no records to replace. Your settings will be those of the backup.",
    exportFirst: "Export them first",
    replace: "Replace all",
    confirm: "Import all",
    done: "Backup imported.",
  },
  failures: {
    emptyFile: "This file is empty. Copy or download the backup again.",
    notJson:
      "This isn't a Boreline backup: it is not JSON text in UTF-8. Choose a file named boreline-backup….json.",
    notUtf8: "This file isn't UTF-8 text. Choose the original backup, or save it again as UTF-8.",
    notBackup: "This JSON file isn't a Boreline backup. Choose a file named boreline-backup….json.",
    unknownVersion:
      "This backup has schema version {{value}}, which no version of Boreline writes. Try another copy.",
    newerVersion:
      "This backup has schema version {{value}}, and this app reads version {{supportedVersion}}. Update Boreline and try again.",
    truncated: "This file is cut short. Copy or download the backup again.",
    malformed: "This file is damaged: it is not valid JSON. Try another copy of the backup.",
    fileTooLarge: "The file is larger than {{size}}, the limit for a backup.",
    valueTooLarge: "One item in this file is larger than {{size}}, the limit for a backup.",
    nestingTooDeep: "This file is nested more than {{value}} levels deep, which no backup is.",
    invalidSection: "The {{section}} part of this backup is missing or damaged. Try another copy.",
    invalidRecord:
      "Entry {{position}} under {{section}} has an invalid “{{value}}” value. Try another copy of the backup.",
    duplicateId:
      "Two entries under {{section}} have the id “{{value}}”. Try another copy of the backup.",
    danglingReference:
      "Entry {{position}} under {{section}} refers to “{{value}}”, which isn't in this backup. Try another copy.",
    danglingSelection:
      "The settings select the zero “{{value}}”, which isn't in this backup. Try another copy.",
    invalidPhotoName:
      "The photo name “{{value}}” isn't a plain .jpg or .png file name. Try another copy of the backup.",
    insufficientSpace: "This phone's storage is too full. Free at least {{size}} and try again.",
    writeFailed:
      "This phone's storage is full or can't be written to. Free some space and try again.",
    readFailed: "A file couldn't be read. Try again.",
    saveFailed: "The file couldn't be saved there. Choose another folder, or free some space.",
    shareFailed: "The share sheet couldn't be opened. Try again.",
  },
  unreadable: {
    toast_one: "1 record can't be read and is hidden. See Backup, under More.",
    toast_other: "{{count}} records can't be read and are hidden. See Backup, under More.",
    title_one: "1 record can't be read",
    title_other: "{{count}} records can't be read",
    message:
      "A damaged record, and all that belongs to it, stays on this phone but is hidden and left out of exports. An earlier backup may still have it.",
    delete: "Delete unreadable records",
    deleteQuestion_one: "Delete 1 unreadable record?",
    deleteQuestion_other: "Delete {{count}} unreadable records?",
    deleteMessage:
      "This can't be undone. The loads, zeros and tests of a damaged rifle or load are among them. Everything you can see in the app stays.",
  },
  repair: {
    title: "Damaged data restored",
    message:
      "{{list}}\n\nThese came back from the safety copy of {{date}}. Check them for changes you made since.",
    confirm: "OK",
  },
  newerData: {
    title: "Update Boreline",
    message:
      "Your records were saved by a newer version of Boreline. They are untouched, and open again once you update the app.",
    warning: "Don't uninstall Boreline: that deletes your records.",
  },
  restore: {
    title: "Restore your records?",
    message:
      "This phone's storage has lost some of your data. Boreline kept a safety copy on {{date}}.",
    column: "Copy",
    accept: "Restore",
    decline: "Don't restore",
    declineQuestion: "Discard the safety copy?",
    declineMessage: "Records and photos that are only in the copy will be gone for good.",
    declineConfirm: "Discard",
    done: "Your records are restored.",
  },
  deleteAll: {
    action: "Delete all data",
    question: "Delete all data?",
    message:
      "This can't be undone. Every rifle, load, test, session, field entry, venue, photo and PDF is deleted from this phone, and your settings are reset.\n\n{{lastExportSummary}}",
    confirm: "Delete all",
    done: "All data deleted.",
    refused: "Nothing was deleted. Free a little space on this phone and try again.",
    failed: "Not everything could be deleted. Try again.",
  },
} as const;
