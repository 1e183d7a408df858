import type { MeasurementChanges, PhotoMeasurement } from "../photoMeasurement";
import type { PickedDocument } from "../pickedDocument";

/** An absent id matches every session. */
export type SessionFilter = { rifleId?: string; venueId?: string };

/** A group of the session editor, which may not be stored yet. */
export type SessionGroupSummary = {
  distanceM: number | undefined;
  measurement: PhotoMeasurement | undefined;
  hasTypedSize: boolean;
};

export type LogRoutes = {
  LogHome: undefined;
  SessionList: SessionFilter;
  /** With `document`, the import starts by reading that file. */
  SessionImport: { document: PickedDocument } | undefined;
  SessionDetail: { sessionId: string };
  /** Without `sessionId`, the editor adds a session that starts from the filter. */
  SessionEditor:
    (SessionFilter & { sessionId?: string; measurementChanges?: MeasurementChanges }) | undefined;
  /** With `outcome`, the editor adds an entry. */
  FieldEntryEditor:
    | { entryId: string; outcome?: undefined }
    | {
        entryId?: undefined;
        outcome: "hit" | "miss" | "observation";
        species?: string;
        venueId?: string;
      };
  VenueDetail: { venueId: string };
  VenueEditor: { venueId: string } | undefined;
  /** Returns its result in the `measurementChanges` parameter of `SessionEditor`. */
  MeasureGroups: {
    groups: SessionGroupSummary[];
    rifleId: string;
    photoName: string;
    initialGroupIndex: number;
  };
};
