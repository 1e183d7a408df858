import type { HelpArticle } from "../../helpArticle";
import { importExportArticles } from "./importExport";

export const backupArticles = {
  backup: {
    title: "Backups and a new phone",
    summary: "Export everything to one file, and import it here or on another phone.",
    sections: [
      {
        heading: "Export",
        body: "Export writes one file with all your records, photos and settings, and saves it in a folder that you choose. Choose one off this phone, such as a drive you trust or a memory stick, or copy the file there afterwards. Share instead sends it to another app; Boreline can't tell whether it arrived, so that doesn't count as an export. The More tab shows a badge when changes older than 30 days are in no export.\n\nThe file isn't encrypted. Anyone who has it can read your notes and locations. PDF reports aren't in it; make them again from each test.",
      },
      {
        heading: "Import",
        body: "Import checks the whole file first and shows what it holds beside what is on this phone. Nothing changes until you confirm. It then replaces everything; it doesn't merge. If the import is interrupted, you keep what you had.\n\nThe app lock stays as it is set on this phone.",
      },
      {
        heading: "Moving to a new phone",
        body: "Your phone's cloud backup and transfer tools leave Boreline's data out. Export on the old phone, move the file across and import it on the new one. It works between iPhone and Android. The new phone needs free space of about twice the file's size.",
      },
      {
        heading: "The safety copy",
        body: "When you leave the app after a change, Boreline copies your records to a second spot on this phone. A damaged record comes back from that copy by itself, and Boreline tells you. If it ever opens with much of your data missing, it offers to restore it. The copy is lost with the phone, so it doesn't replace an export.",
      },
      {
        heading: "Records that can't be read",
        body: "A damaged record that the safety copy doesn't have is hidden, with everything that belongs to it, and Boreline tells you. It stays on the phone but is left out of exports. Import an earlier backup to get it back, or delete it on the Backup screen.",
      },
      {
        heading: "Deleting everything",
        body: "Delete all data, in Settings, removes every record, photo and PDF and the safety copy, and resets every setting but the app lock. Files you saved or sent elsewhere aren't touched.",
      },
    ],
  },
  ...importExportArticles,
} satisfies Record<string, HelpArticle>;
