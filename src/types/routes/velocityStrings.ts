import type { PickedDocument } from "../pickedDocument";

export type ImportedReadings = {
  unit: "m/s" | "fps";
  texts: string[];
  /** The missed shots, and the readings outside the range of a velocity. */
  skippedCount: number;
  /** The timestamp of the first shot, if the file has its day. */
  date?: string;
};

export type VelocityStringRoutes = {
  VelocityString: { stringId: string };
  /** `loadId` is the load of a new string, and defaults to the selected load. */
  VelocityStringEditor:
    { stringId?: string; loadId?: string; imported?: ImportedReadings } | undefined;
  /** Hands its readings to the editor that opened it, or else to a new one. */
  VelocityStringImport: { document?: PickedDocument; returnsToEditor?: boolean } | undefined;
};
