import type { HelpArticle } from "../../helpArticle";

export const importExportArticles = {
  sessionImport: {
    title: "Importing a log from a spreadsheet",
    summary: "Add the sessions of your old logbook from a CSV or XLSX file.",
    sections: [
      {
        heading: "The file",
        body: "Press Import above the session list and choose a file with one session in each row. It can have up to 20,000 rows. Save a CSV file as “CSV UTF-8”. A title, empty rows and further columns do no harm.",
      },
      {
        heading: "Columns and dates",
        body: "Boreline picks each column by its heading, and you can change every choice under Columns. A distance needs its unit in the heading, as in Distance (yd). Scores and any other columns go into the notes, unless you switch that off.\n\nIf every date could be read two ways, such as 03/08/2025, you are asked which is meant. A session without a time gets 12:00.",
      },
      {
        heading: "Rifles, venues and ammunition",
        body: "A name that you already have is matched, in capitals or not. For each other name, choose one of yours or add it. A rifle added this way asks for its sight height when you add its first load. Ammunition named like one of the rifle's loads becomes that load; any other is kept in the notes.",
      },
      {
        heading: "Importing again",
        body: "Rows that can't be read are listed with their number and the reason. Go on without them, or correct the file first. An import only adds. A row with the date, rifle, venue and rounds of a session in your log is left out, so the same file never adds twice.",
      },
    ],
    linkedIds: ["csvExport"],
  },
  csvExport: {
    title: "Exporting to a spreadsheet",
    summary: "Export CSV makes a file for Excel, Numbers or Sheets.",
    sections: [
      {
        heading: "Where to find it",
        body: "Each export holds what its screen shows, with any filter that you set.",
        rows: [
          { label: "Sessions", value: "Above the list" },
          { label: "Field log", value: "Under Report" },
          { label: "A test's shots", value: "On its result" },
          { label: "Velocity string", value: "On the string" },
          { label: "Drop table", value: "Under the last row" },
        ],
      },
      {
        heading: "In the file",
        body: "Figures are in your units, which the headings name. Up and right are positive. Text that a spreadsheet would take for a formula or a number, such as =1+1 or 30-06, starts with an apostrophe. Coordinates are left out unless you switch them on.",
      },
      {
        heading: "Reading it back",
        body: "Exported sessions import again with their distances, groups, conditions and notes. Photos and scored strings come back only from a backup.",
      },
    ],
    linkedIds: ["sessionImport", "backup"],
  },
  incomingFiles: {
    title: "Opening a file from another app",
    summary: "Share a file with Boreline, and the right import opens.",
    sections: [
      {
        heading: "Sending a file",
        body: "In the other app, choose Share or Open with, then Boreline. It takes a chronograph or ShotMarker export, a spreadsheet of sessions, a shared rifle or load, and a backup. Nothing is stored until you confirm. If Boreline isn't offered, save the file and choose it on the import screen.",
      },
      {
        heading: "Velocities",
        body: "For a chronograph file, choose where the velocities go: into a test, or to a load as a string.",
      },
      {
        heading: "If you were in the middle of something",
        body: "The import opens on top, and your form is still there when you go back. A backup waits until you have left the form. With the app lock on, the file opens after you unlock.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
