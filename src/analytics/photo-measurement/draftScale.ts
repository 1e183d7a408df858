import { sort } from "d3-array";

import type { PhotoPoint, PhotoScale, SheetScale } from "../../types";
import type { DisplayUnits } from "../../units/unitSystem";
import {
  createFieldQuantity,
  KNOWN_LENGTH_RULE,
  parseQuantityField,
  photoScaleSchema,
} from "../../validation";
import { countScalePoints } from "./photoMarks";
import type { MeasurementDraft, PhotoMark, ScaleMethod, TypedLengths } from "./types";

type DraftScale = Omit<MeasurementDraft, "quarterTurnCount">;

export const SCALE_METHODS: readonly ScaleMethod[] = ["a4", "letter", "customSheet", "twoPoints"];

/** The fields that each method needs. */
export const TYPED_LENGTH_NAMES: Record<ScaleMethod, (keyof TypedLengths)[]> = {
  a4: [],
  letter: [],
  customSheet: ["sheetWidth", "sheetHeight"],
  twoPoints: ["knownLength"],
};

const STANDARD_SHEET_SIDES: Partial<Record<ScaleMethod, SheetScale["sheetSides"]>> = {
  a4: [
    { text: "210", unit: "mm" },
    { text: "297", unit: "mm" },
  ],
  letter: [
    { text: "8.5", unit: "in" },
    { text: "11", unit: "in" },
  ],
};

const findStandardSheet = ({ sheetSides }: SheetScale): ScaleMethod | undefined =>
  SCALE_METHODS.find((method) =>
    STANDARD_SHEET_SIDES[method]?.every(
      ({ text, unit }, index) => text === sheetSides[index].text && unit === sheetSides[index].unit,
    ),
  );

const createScaleMarks = (points: readonly PhotoPoint[]): PhotoMark[] =>
  points.map((point, index) => ({ step: "scale", groupIndex: 0, index, point }));

/** Restores `scale`. Without one, the draft starts at `defaultMethod`. */
export const createDraftScale = (
  scale: PhotoScale | undefined,
  units: DisplayUnits,
  defaultMethod: ScaleMethod,
): DraftScale => {
  const emptyLength = createFieldQuantity(KNOWN_LENGTH_RULE, units);
  const typedLengths = {
    knownLength: emptyLength,
    sheetWidth: emptyLength,
    sheetHeight: emptyLength,
  };
  if (!scale) return { scaleMethod: defaultMethod, typedLengths, marks: [] };

  if ("scalePoints" in scale) {
    return {
      scaleMethod: "twoPoints",
      typedLengths: { ...typedLengths, knownLength: scale.knownLength },
      marks: createScaleMarks(scale.scalePoints),
    };
  }

  const [sheetWidth, sheetHeight] = scale.sheetSides;
  return {
    scaleMethod: findStandardSheet(scale) ?? "customSheet",
    typedLengths: { ...typedLengths, sheetWidth, sheetHeight },
    marks: createScaleMarks(scale.sheetCorners),
  };
};

/** The corners stay when only the size of the sheet changes. */
export const setScaleMethod = (
  draft: MeasurementDraft,
  scaleMethod: ScaleMethod,
): MeasurementDraft => ({
  ...draft,
  scaleMethod,
  marks:
    countScalePoints(scaleMethod) === countScalePoints(draft.scaleMethod)
      ? draft.marks
      : draft.marks.filter(({ step }) => step !== "scale"),
});

export const listScalePoints = ({ marks }: DraftScale): PhotoPoint[] =>
  sort(marks, ({ index }) => index).flatMap(({ step, point }) => (step === "scale" ? point : []));

/** `undefined` while the scale is incomplete or invalid. */
export const parseDraftScale = (draft: DraftScale): PhotoScale | undefined => {
  const points = listScalePoints(draft);
  const lengths = TYPED_LENGTH_NAMES[draft.scaleMethod].map(
    (name) => parseQuantityField(draft.typedLengths[name], KNOWN_LENGTH_RULE).value,
  );
  return photoScaleSchema.safeParse(
    draft.scaleMethod === "twoPoints"
      ? { scalePoints: points, knownLength: lengths[0] }
      : { sheetCorners: points, sheetSides: STANDARD_SHEET_SIDES[draft.scaleMethod] ?? lengths },
  ).data;
};
