import type { LucideIcon } from "lucide-react-native";
import Clock from "lucide-react-native/icons/clock";
import Move from "lucide-react-native/icons/move";
import TriangleRight from "lucide-react-native/icons/triangle-right";

import type { SolverSetup } from "../../hooks";
import { describeOffset, describeShotAngle } from "../../services/reports";
import { listActiveOffsets } from "../../validation";
import { useStaleConditionLabel } from "./useStaleConditionLabel";

type SolutionChip = { icon: LucideIcon; label: string };

/** Everything unusual that changes the solution. An entry without a label does not apply. */
export const useSolutionChips = ({ profile, input }: SolverSetup): SolutionChip[] => {
  const candidates = [
    ...listActiveOffsets(profile.load).map((offset) => ({
      icon: Move,
      label: describeOffset(offset),
    })),
    { icon: TriangleRight, label: describeShotAngle(input.shotAngle) },
    { icon: Clock, label: useStaleConditionLabel("air") },
    { icon: Clock, label: useStaleConditionLabel("wind") },
  ];

  return candidates.flatMap(({ icon, label }) => (label ? { icon, label } : []));
};
