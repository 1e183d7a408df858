import { useState } from "react";

import {
  createMeasurementDraft,
  findGroupLayer,
  type MarkKey,
  type MarkLayer,
  type MeasurementDraft,
  type MeasurementSetup,
  type PhotoMark,
  removeMark,
  rotateDraft,
  type ScaleMethod,
  setMark,
  setScaleMethod,
  type TypedLengths,
} from "../../analytics";
import { useDisplayUnits, useRegionalPaper, useServices } from "../../hooks";
import type { PaperLength } from "../../types";

/** The layer that is being edited, and its selected mark. */
type MarkSelection = MarkLayer & { index?: number };

type UndoEntry = { draft: MeasurementDraft; selection: MarkSelection };

export type MarkEditing = UndoEntry & {
  hasChanges: boolean;
  canUndo: boolean;
  setSelection: (selection: MarkSelection) => void;
  /** Adds or moves a mark, and selects it. */
  changeMark: (mark: PhotoMark) => void;
  deleteMark: (key: MarkKey) => void;
  rotatePhoto: () => void;
  changeScaleMethod: (scaleMethod: ScaleMethod) => void;
  changeLength: (name: keyof TypedLengths, length: PaperLength) => void;
  /** Reverts the last change to a mark, the rotation or the scale method. Typed lengths stay. */
  undoChange: () => void;
};

export const useMarkEditing = (setup: MeasurementSetup, initialGroupIndex: number): MarkEditing => {
  const { haptics } = useServices();
  const units = useDisplayUnits();
  const paper = useRegionalPaper();
  const [initialDraft] = useState(() => createMeasurementDraft(setup, units, paper));
  const [draft, setDraft] = useState(initialDraft);
  const [undoEntries, setUndoEntries] = useState<UndoEntry[]>([]);
  const [selection, setSelection] = useState<MarkSelection>(() =>
    initialDraft.marks.length > 0
      ? findGroupLayer(setup, initialDraft.marks, initialGroupIndex)
      : { step: "scale", groupIndex: initialGroupIndex },
  );
  const lastEntry = undoEntries.at(-1);

  const commitDraft = (newDraft: MeasurementDraft): void => {
    haptics.playTick();
    setUndoEntries([...undoEntries, { draft, selection }]);
    setDraft(newDraft);
  };

  return {
    draft,
    selection,
    hasChanges: lastEntry !== undefined || draft.typedLengths !== initialDraft.typedLengths,
    canUndo: lastEntry !== undefined,
    setSelection,
    changeMark: (mark) => {
      commitDraft({ ...draft, marks: setMark(setup, draft.marks, mark) });
      setSelection({ step: mark.step, groupIndex: mark.groupIndex, index: mark.index });
    },
    deleteMark: (key) => commitDraft({ ...draft, marks: removeMark(setup, draft.marks, key) }),
    rotatePhoto: () => commitDraft(rotateDraft(draft)),
    changeScaleMethod: (scaleMethod) => commitDraft(setScaleMethod(draft, scaleMethod)),
    changeLength: (name, length) =>
      setDraft({ ...draft, typedLengths: { ...draft.typedLengths, [name]: length } }),
    undoChange: () => {
      if (!lastEntry) return;
      setUndoEntries(undoEntries.slice(0, -1));
      setDraft({ ...lastEntry.draft, typedLengths: draft.typedLengths });
      setSelection(lastEntry.selection);
    },
  };
};
