/** A temporary copy of a file that the user chose. Whoever reads it deletes it. */
export type PickedDocument = { temporaryUri: string; fileName: string };
