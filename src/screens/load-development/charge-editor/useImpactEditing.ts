import { useState } from "react";

import { findCyclicIndex } from "../../../analytics";
import { useServices, useWriteOperation } from "../../../hooks";
import { updateShot } from "../../../services/storage";
import type { ChargeResult, Impact } from "../../../validation";

type ShotKey = { chargeId: string; shotIndex: number };
type UndoEntry = ShotKey & { previousImpact: Impact | undefined };

type ImpactEditing = {
  /** Defaults to the last shot that has an impact. */
  selectedIndex: number;
  /** The shot that the next tap marks: the first without an impact, from the selected shot on. */
  unmarkedIndex: number | undefined;
  canUndo: boolean;
  selectShot: (shotIndex: number) => void;
  /** An undefined `impact` removes it. */
  changeImpact: (shotIndex: number, impact: Impact | undefined) => void;
  /** Reverts the last change to an impact of this charge. Velocities are unaffected. */
  undoChange: () => void;
};

export const useImpactEditing = (charge: ChargeResult): ImpactEditing => {
  const { haptics } = useServices();
  const runWrite = useWriteOperation();
  const [selection, setSelection] = useState<ShotKey>();
  const [undoEntries, setUndoEntries] = useState<UndoEntry[]>([]);
  const { id: chargeId, shots } = charge;

  const lastMarkedIndex = shots.findLastIndex((shot) => shot.impact);
  const selectedIndex =
    selection?.chargeId === chargeId ? selection.shotIndex : Math.max(0, lastMarkedIndex);
  const lastEntry = undoEntries.findLast((entry) => entry.chargeId === chargeId);

  const selectShot = (shotIndex: number): void => setSelection({ chargeId, shotIndex });

  const writeImpact = (shotIndex: number, impact: Impact | undefined): boolean => {
    selectShot(shotIndex);
    return runWrite((database) => updateShot(database, charge, shotIndex, { impact }));
  };

  return {
    selectedIndex,
    unmarkedIndex: findCyclicIndex(shots, selectedIndex, (shot) => !shot.impact),
    canUndo: lastEntry !== undefined,
    selectShot,
    changeImpact: (shotIndex, impact) => {
      if (!writeImpact(shotIndex, impact)) return;
      haptics.playTick();
      const previousImpact = shots[shotIndex].impact;
      setUndoEntries((entries) => [...entries, { chargeId, shotIndex, previousImpact }]);
    },
    undoChange: () => {
      if (!lastEntry || !writeImpact(lastEntry.shotIndex, lastEntry.previousImpact)) return;
      setUndoEntries((entries) => entries.filter((entry) => entry !== lastEntry));
    },
  };
};
