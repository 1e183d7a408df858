import { useFieldArray, useFormContext } from "react-hook-form";
import { Keyboard } from "react-native";

import { useDisplayUnits } from "../../../../hooks";
import {
  createStageTargetForm,
  isBlank,
  MAXIMUM_STAGE_TARGET_COUNT,
  rebaseBearings,
  type StageForm,
} from "../../../../validation";

export type TargetList = {
  rowIds: string[];
  isFull: boolean;
  /** Appends a blank target and focuses its distance. */
  addTarget: () => void;
  moveTarget: (index: number, newIndex: number) => void;
  removeTarget: (index: number) => void;
  /** Focuses the distance after that at `index`. After the last one it adds a target. */
  focusNextDistance: (index: number) => void;
};

/** Edits the `targets` of the enclosing `FormProvider`. */
export const useTargetList = (): TargetList => {
  const units = useDisplayUnits();
  const { control, getValues, setFocus, setValue } = useFormContext<StageForm>();
  const { fields, append, move, remove } = useFieldArray({ control, name: "targets" });
  const lastIndex = fields.length - 1;
  const isFull = fields.length >= MAXIMUM_STAGE_TARGET_COUNT;

  const addTarget = (): void => {
    const { unit } = getValues(`targets.${lastIndex}.distance`);
    append(createStageTargetForm({ distance: { text: "", unit } }, units), {
      focusName: `targets.${lastIndex + 1}.distance`,
    });
  };

  const updateBearings = (): void =>
    rebaseBearings(getValues("targets").map(({ bearing }) => bearing)).forEach((bearing, index) =>
      setValue(`targets.${index}.bearing`, bearing, { shouldDirty: true }),
    );

  return {
    rowIds: fields.map(({ id }) => id),
    isFull,
    addTarget,
    moveTarget: (index, newIndex) => {
      move(index, newIndex);
      updateBearings();
    },
    removeTarget: (index) => {
      remove(index);
      updateBearings();
    },
    focusNextDistance: (index) => {
      if (index < lastIndex) setFocus(`targets.${index + 1}.distance`);
      else if (isFull || isBlank(getValues(`targets.${index}.distance.text`))) Keyboard.dismiss();
      else addTarget();
    },
  };
};
