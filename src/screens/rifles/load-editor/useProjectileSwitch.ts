import { useRef } from "react";

import { DEFAULT_ZERO_DISTANCES, type LoadForm, type ProjectileType } from "../../../validation";
import type { LoadSectionProps } from "./loadSectionProps";

/**
 * Returns the function that changes the projectile type. Each type has its own BC field, so each
 * keeps its own drag model: G1 for a pellet, and none for a bullet until the user has chosen one.
 */
export const useProjectileSwitch = (
  { getValues, setValue }: LoadSectionProps["form"],
  hasDefaultZero: boolean,
): ((type: ProjectileType) => void) => {
  const dragModels = useRef<Record<ProjectileType, LoadForm["dragModel"]>>({
    bullet: "",
    pellet: "G1",
  });

  return (type) => {
    const { projectile: previousType, dragModel, zero } = getValues();
    dragModels.current[previousType] = dragModel;
    setValue("projectile", type, { shouldDirty: true });
    setValue("dragModel", dragModels.current[type], { shouldDirty: true });

    if (hasDefaultZero && zero.distance.text === DEFAULT_ZERO_DISTANCES[previousType]) {
      setValue("zero.distance", { ...zero.distance, text: DEFAULT_ZERO_DISTANCES[type] });
    }
  };
};
