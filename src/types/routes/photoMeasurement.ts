import type { PhotoMeasurement } from "../photoMeasurement";

/** A group of the session editor, which may not be stored yet. */
export type SessionGroupSummary = {
  distanceM: number | undefined;
  measurement: PhotoMeasurement | undefined;
  hasTypedSize: boolean;
};

export type PhotoMeasurementRoutes = {
  MeasureCharges: { testId: string; photoName: string; initialChargeIndex: number };
  /** Returns its result in the `measurementChanges` parameter of `SessionEditor`. */
  MeasureGroups: {
    groups: SessionGroupSummary[];
    rifleId: string;
    photoName: string;
    initialGroupIndex: number;
  };
};
