import type { PaperLength, PhotoAlignment, PhotoMeasurement, PhotoPoint } from "../../types";
import type { Quantity } from "../../units";

/** A charge of a load test, or a group of a session. */
export type MeasurableGroup = {
  name: string;
  distance: Quantity | undefined;
  /** One for each hole that can be marked. */
  shots: readonly { label: string; isFlyer: boolean }[];
  /** What is stored for the photo that is being measured. */
  measurement: PhotoMeasurement | undefined;
  /** Whether the group has figures that were entered by hand or measured on another photo. */
  hasOtherEntry: boolean;
  /** Whether the photo was taken of this group, alone or with others. */
  isExpected?: boolean;
};

/** A photo with the groups that may be on it. */
export type MeasurementSetup = {
  photoName: string;
  groups: readonly MeasurableGroup[];
  hasSharedAimPoint: boolean;
  /** Applies to each group that has a hole. */
  minimumHoleCount: number;
};

export type MeasurementStep = "scale" | "aim" | "holes";

/** Identifies the marks that are edited together. */
export type MarkLayer = { step: MeasurementStep; groupIndex: number };
export type MarkKey = MarkLayer & { index: number };
export type PhotoMark = MarkKey & { point: PhotoPoint };

/** Every method but `twoPoints` takes the four corners of the sheet. */
export type ScaleMethod = "a4" | "letter" | "customSheet" | "twoPoints";

/** The raw content of the fields of the scale. */
export type TypedLengths = Record<"knownLength" | "sheetWidth" | "sheetHeight", PaperLength>;

/** A measurement while it is edited. */
export type MeasurementDraft = Pick<PhotoAlignment, "quarterTurnCount"> & {
  scaleMethod: ScaleMethod;
  typedLengths: TypedLengths;
  marks: readonly PhotoMark[];
};
