import { useState } from "react";

import { convertQuantity, type NumberRange } from "../units";
import type { DistanceUnit } from "../units/unitSystem";
import {
  DISTANCE_RULE,
  type FieldResult,
  getTableStepRule,
  parseIntegerField,
  parseQuantityField,
  type TableRange,
} from "../validation";
import type { SolverSetup } from "./useSolverSetup";
import { useTableSettings } from "./useTableSettings";

/** Props for a `NumberField`. */
type RangeField = {
  rule: NumberRange;
  unit: DistanceUnit;
  value: string;
  error?: string;
  onChange: (text: string) => void;
};

type TableRangeFields = {
  /** Absent while a field is invalid. */
  tableRange?: TableRange;
  stepField: RangeField;
  maximumField: RangeField;
};

/** The step and maximum distance of a table. Each valid value is stored with the load. */
export const useTableRangeFields = (setup: SolverSetup): TableRangeFields => {
  const { unit } = setup.input.distance;
  const stepRule = getTableStepRule(setup.profile.load);
  const { tableRange, updateSettings } = useTableSettings(setup);
  const [editedTexts, setEditedTexts] = useState<Partial<Record<keyof TableRange, string>>>({});

  const parseField = (name: keyof TableRange, text: string): FieldResult<number> => {
    if (name === "step") return parseIntegerField(text, stepRule);

    const { value, error } = parseQuantityField({ text, unit }, DISTANCE_RULE);
    return error === undefined ? { value: convertQuantity(value, unit) } : { error };
  };

  const createField = (name: keyof TableRange, rule: NumberRange): RangeField => {
    const text = editedTexts[name] ?? String(tableRange[name]);
    const updateText = (newText: string): void => {
      setEditedTexts({ ...editedTexts, [name]: newText });
      const { value } = parseField(name, newText);
      if (value !== undefined) updateSettings({ [name]: value });
    };
    return { rule, unit, value: text, error: parseField(name, text).error, onChange: updateText };
  };

  const stepField = createField("step", stepRule);
  const maximumField = createField("maximum", DISTANCE_RULE);
  const isValid = stepField.error === undefined && maximumField.error === undefined;
  return { tableRange: isValid ? tableRange : undefined, stepField, maximumField };
};
