import { Fragment, type ReactElement, type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { useDatabase } from "../../hooks";
import { findRestorableSnapshot, hasNewerData } from "../../services/storage";
import { NewerDataView } from "./NewerDataView";
import { RestoreOffer } from "./RestoreOffer";
import { useDamageReports } from "./useDamageReports";
import { useStorageMaintenance } from "./useStorageMaintenance";

type Props = { children: ReactNode };

/** Mounts `children` again when all data is replaced, so that no screen keeps state of the old data. */
const ActiveGeneration = ({ children }: Props): ReactElement => {
  const generation = useStore(useDatabase().store, (state) => state.generation);
  useStorageMaintenance();
  useDamageReports();

  return <Fragment key={generation}>{children}</Fragment>;
};

/**
 * Shows `children` unless the data is from a newer release or the store is behind its snapshot.
 * Until then, nothing that writes a value or deletes a file is mounted.
 */
export const RecoveryGate = ({ children }: Props): ReactElement => {
  const database = useDatabase();
  const [isNewer] = useState(() => hasNewerData(database));
  const [snapshot, setSnapshot] = useState(() => findRestorableSnapshot(database));

  if (isNewer) return <NewerDataView />;
  if (snapshot)
    return <RestoreOffer snapshot={snapshot} onAnswered={() => setSnapshot(undefined)} />;
  return <ActiveGeneration>{children}</ActiveGeneration>;
};
