import { Fragment, type ReactElement, type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { useDatabase } from "../../hooks";
import { findRestorableSnapshot } from "../../services/storage";
import { RestoreOffer } from "./RestoreOffer";
import { useSkippedRecordsToast } from "./useSkippedRecordsToast";
import { useStorageMaintenance } from "./useStorageMaintenance";

type Props = { children: ReactNode };

/** Mounts `children` again when all data is replaced, so that no screen keeps state of the old data. */
const ActiveGeneration = ({ children }: Props): ReactElement => {
  const generation = useStore(useDatabase().store, (state) => state.generation);
  useStorageMaintenance();
  useSkippedRecordsToast();

  return <Fragment key={generation}>{children}</Fragment>;
};

/**
 * If the store opens behind the snapshot, shows the restore offer instead of `children`. Until it
 * is answered, nothing that writes a snapshot or deletes a photo is mounted.
 */
export const RecoveryGate = ({ children }: Props): ReactElement => {
  const database = useDatabase();
  const [snapshot, setSnapshot] = useState(() => findRestorableSnapshot(database));

  if (snapshot)
    return <RestoreOffer snapshot={snapshot} onAnswered={() => setSnapshot(undefined)} />;
  return <ActiveGeneration>{children}</ActiveGeneration>;
};
