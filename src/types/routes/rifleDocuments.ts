import type { PickedDocument } from "../pickedDocument";

export type RifleDocumentRoutes = {
  BoxLabel: { loadId: string };
  /** Without `loadId`, the file holds every load of the rifle. */
  RifleShare: { rifleId: string; loadId?: string };
  /** With `document`, the import starts by reading that file. */
  RifleImport: { document: PickedDocument } | undefined;
};
