import { useRef } from "react";

import {
  DEFAULT_DRAG_MODELS,
  DEFAULT_ZERO_DISTANCES,
  type ProjectileType,
} from "../../../validation";
import type { LoadSectionProps } from "./loadSectionProps";

/**
 * Returns the function that changes the projectile type. Each type has its own BC field, so each
 * keeps its own drag model.
 */
export const useProjectileSwitch = (
  { getValues, setValue }: LoadSectionProps["form"],
  hasDefaultZero: boolean,
): ((type: ProjectileType) => void) => {
  const dragModels = useRef({ ...DEFAULT_DRAG_MODELS });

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
