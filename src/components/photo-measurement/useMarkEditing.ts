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
  setMark,
} from "../../analytics";
import { useDisplayUnits, useServices } from "../../hooks";

/** The layer that is being edited, and its selected mark. */
export type MarkSelection = MarkLayer & { index?: number };

type UndoEntry = { draft: MeasurementDraft; selection: MarkSelection };

export type MarkEditing = UndoEntry & {
  hasChanges: boolean;
  canUndo: boolean;
  setSelection: (selection: MarkSelection) => void;
  /** Adds or moves a mark, and selects it. */
  changeMark: (mark: PhotoMark) => void;
  deleteMark: (key: MarkKey) => void;
  rotatePhoto: () => void;
  changeKnownLength: (knownLength: MeasurementDraft["knownLength"]) => void;
  /** Reverts the last change to a mark or the rotation. The known length is unaffected. */
  undoChange: () => void;
};

export const useMarkEditing = (setup: MeasurementSetup, initialGroupIndex: number): MarkEditing => {
  const { haptics } = useServices();
  const units = useDisplayUnits();
  const [initialDraft] = useState(() => createMeasurementDraft(setup, units));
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
    hasChanges: lastEntry !== undefined || draft.knownLength !== initialDraft.knownLength,
    canUndo: lastEntry !== undefined,
    setSelection,
    changeMark: (mark) => {
      commitDraft({ ...draft, marks: setMark(setup, draft.marks, mark) });
      setSelection({ step: mark.step, groupIndex: mark.groupIndex, index: mark.index });
    },
    deleteMark: (key) => commitDraft({ ...draft, marks: removeMark(setup, draft.marks, key) }),
    rotatePhoto: () => commitDraft(rotateDraft(draft)),
    changeKnownLength: (knownLength) => setDraft({ ...draft, knownLength }),
    undoChange: () => {
      if (!lastEntry) return;
      setUndoEntries(undoEntries.slice(0, -1));
      setDraft({ ...lastEntry.draft, knownLength: draft.knownLength });
      setSelection(lastEntry.selection);
    },
  };
};
