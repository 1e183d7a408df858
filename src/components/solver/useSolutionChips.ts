import type { LucideIcon } from "lucide-react-native";
import Clock from "lucide-react-native/icons/clock";
import Move from "lucide-react-native/icons/move";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import TriangleRight from "lucide-react-native/icons/triangle-right";
import { useTranslation } from "react-i18next";

import type { SolverSetup } from "../../hooks";
import { describeOffset, describeShotAngle } from "../../services/reports";
import { listActiveOffsets, type Load } from "../../validation";
import { useStaleConditionLabel } from "./useStaleConditionLabel";

export type SolutionChip = { icon: LucideIcon; label: string };

export const listOffsetChips = (load: Load): SolutionChip[] =>
  listActiveOffsets(load).map((offset) => ({ icon: Move, label: describeOffset(offset) }));

/** Everything unusual that changes the solution. An entry without a label does not apply. */
export const useSolutionChips = ({ profile, input }: SolverSetup): SolutionChip[] => {
  const { t } = useTranslation();
  const candidates = [
    { icon: TriangleAlert, label: profile.load.importSource && t("rifles.file.source.chip") },
    ...listOffsetChips(profile.load),
    { icon: TriangleRight, label: describeShotAngle(input.shotAngle) },
    { icon: Clock, label: useStaleConditionLabel("air") },
    { icon: Clock, label: useStaleConditionLabel("wind") },
  ];

  return candidates.flatMap(({ icon, label }) => (label ? { icon, label } : []));
};
