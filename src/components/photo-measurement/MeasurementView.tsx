import { type ReactElement, useState } from "react";

import { type DraftError, type MeasurementSetup, type PhotoMark, setMark } from "../../analytics";
import type { Rifle } from "../../validation";
import { MeasurementPanel } from "./MeasurementPanel";
import { PhotoCanvas } from "./PhotoCanvas";
import type { MarkEditing } from "./useMarkEditing";

type Props = Partial<Pick<Rifle, "clickValue">> & {
  setup: MeasurementSetup;
  editing: MarkEditing;
  error: DraftError | undefined;
};

/** The photo, and the figures that follow a drag on it. */
export const MeasurementView = ({ setup, editing, clickValue, error }: Props): ReactElement => {
  const [draggedMark, setDraggedMark] = useState<PhotoMark>();
  const { draft, selection } = editing;

  return (
    <>
      <PhotoCanvas setup={setup} editing={editing} onDragChange={setDraggedMark} />
      <MeasurementPanel
        setup={setup}
        draft={draggedMark ? { ...draft, marks: setMark(setup, draft.marks, draggedMark) } : draft}
        layer={selection}
        clickValue={clickValue}
        error={error}
      />
    </>
  );
};
