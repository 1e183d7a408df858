import type { MeasurementChanges } from "../photoMeasurement";

/** An absent id matches every session. */
export type SessionFilter = { rifleId?: string; venueId?: string };

export type LogRoutes = {
  LogHome: undefined;
  SessionList: SessionFilter;
  SessionDetail: { sessionId: string };
  /** Without `sessionId`, the editor adds a session, at `venueId` if that is given. */
  SessionEditor:
    { sessionId?: string; venueId?: string; measurementChanges?: MeasurementChanges } | undefined;
  /** With `outcome`, the editor adds an entry. */
  FieldEntryEditor:
    | { entryId: string; outcome?: undefined }
    | { entryId?: undefined; outcome: "hit" | "miss" | "observation" };
  VenueDetail: { venueId: string };
  VenueEditor: { venueId: string } | undefined;
};
