import type { HuntingRange } from "../../../analytics";

type WarningName = "neverInZone" | "noMargin" | "lowMuzzleEnergy";

export const listWarnings = ({
  vitalRadiusMm,
  pointBlankRange,
  leavesZoneInSeason,
  energyLimitM,
}: HuntingRange): WarningName[] => {
  const warnings: WarningName[] = [];
  if (vitalRadiusMm !== undefined && !pointBlankRange) warnings.push("neverInZone");
  if (leavesZoneInSeason && !pointBlankRange?.endsAboveZone) warnings.push("noMargin");
  if (energyLimitM === 0) warnings.push("lowMuzzleEnergy");
  return warnings;
};
