import { useState } from "react";

import type { NumberRange } from "../units";
import type { DistanceUnit } from "../units/unitSystem";
import {
  DISTANCE_RULE,
  extendTableRange,
  parseTableRange,
  TABLE_STEP_RULES,
  type TableRange,
} from "../validation";
import { usePreference } from "./useDatabase";
import type { SolverSetup } from "./useSolverSetup";
import { useWriteOperation } from "./useWriteOperation";

/** Props for a `NumberField`. */
type RangeField = {
  rule: NumberRange;
  unit: DistanceUnit;
  value: string;
  error?: string;
  onChange: (text: string) => void;
};

type TableRangeFields = {
  tableRange?: TableRange;
  stepField: RangeField;
  maximumField: RangeField;
};

/** The step and maximum distance of a table. A valid pair is stored for the projectile type. */
export const useTableRangeFields = ({ profile, input }: SolverSetup): TableRangeFields => {
  const { projectile } = profile.load;
  const { unit } = input.distance;
  const tableRanges = usePreference("tableRanges");
  const runWrite = useWriteOperation();
  const [texts, setTexts] = useState(() => {
    const { step, maximum } = extendTableRange(tableRanges[projectile], input.distance);
    return { step: String(step), maximum: String(maximum) };
  });

  const updateTexts = (newTexts: typeof texts): void => {
    setTexts(newTexts);
    const newRange = parseTableRange(newTexts, projectile, unit).tableRange;
    if (!newRange) return;
    runWrite((database) =>
      database.updatePreferences({ tableRanges: { ...tableRanges, [projectile]: newRange } }),
    );
  };

  const { tableRange, errors } = parseTableRange(texts, projectile, unit);
  const createField = (name: keyof TableRange, rule: NumberRange): RangeField => ({
    rule,
    unit,
    value: texts[name],
    error: errors[name],
    onChange: (text) => updateTexts({ ...texts, [name]: text }),
  });

  return {
    tableRange,
    stepField: createField("step", TABLE_STEP_RULES[projectile]),
    maximumField: createField("maximum", DISTANCE_RULE),
  };
};
