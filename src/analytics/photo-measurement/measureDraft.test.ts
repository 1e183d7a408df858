import { createDraft, createSetup, restoreDraft } from "../../../test/factories/measurementDraft";
import { setScaleMethod } from "./draftScale";
import { listMeasurementChanges, measureDraftGroup } from "./measureDraft";

/** An A4 sheet at two photo units per mm, with its corners out of order. */
const SHEET = {
  scaleMethod: "a4",
  scale: [
    [-210, 297],
    [210, -297],
    [210, 297],
    [-210, -297],
  ],
};

const measureDraft = (draft) => measureDraftGroup(createSetup({}), draft, 0);

it("takes a known length in inches, typed with a comma", () => {
  const draft = createDraft({ knownLength: { text: "4,0", unit: "in" }, holes: [[0, 125]] });

  expect(measureDraft(draft).impacts[0]).toEqual({ x: 0, y: 25.4 });
});

it("restores the sheet and the holes of a stored measurement", () => {
  const draft = restoreDraft(createSetup({ measurement: measureDraft(createDraft(SHEET)) }));

  expect(draft.scaleMethod).toBe("a4");
  expect(measureDraft(draft).impacts[0].y).toBe(25);
});

it("keeps the corners when the size of the sheet is typed", () => {
  const draft = createDraft({
    ...SHEET,
    sheetWidth: { text: "420", unit: "mm" },
    sheetHeight: { text: "594", unit: "mm" },
  });

  expect(measureDraft(setScaleMethod(draft, "customSheet")).impacts[0].y).toBe(50);
});

it("does not replace impacts from another source with only an aim point", () => {
  const setup = createSetup({ hasOtherEntry: true });

  expect(listMeasurementChanges(setup, createDraft({ holes: [] }))).toEqual([undefined]);
});
