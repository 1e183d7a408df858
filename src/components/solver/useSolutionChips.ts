import type { LucideIcon } from "lucide-react-native";
import Clock from "lucide-react-native/icons/clock";
import TriangleRight from "lucide-react-native/icons/triangle-right";

import type { SolverSetup } from "../../hooks";
import { describeShotAngle } from "../../services/reports";
import { useStaleConditionLabel } from "./useStaleConditionLabel";

type SolutionChip = { icon: LucideIcon; label: string };

/** Everything unusual that changes the solution. An entry without a label does not apply. */
export const useSolutionChips = ({ input }: SolverSetup): SolutionChip[] => {
  const candidates = [
    { icon: TriangleRight, label: describeShotAngle(input.shotAngle) },
    { icon: Clock, label: useStaleConditionLabel("air") },
    { icon: Clock, label: useStaleConditionLabel("wind") },
  ];

  return candidates.flatMap(({ icon, label }) => (label ? { icon, label } : []));
};
