export const tables = {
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
} as const;
