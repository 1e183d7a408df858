import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldRow, TextField } from "../../../components";
import { type Coordinates, splitCoordinatePair } from "../../../validation";

export type CoordinatesForm = { coordinates: Coordinates };

type Props = { onEdit: () => void };

const CoordinateField = ({ axis, onEdit }: Props & { axis: keyof Coordinates }): ReactElement => {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<CoordinatesForm>();
  const { field, fieldState } = useController({ control, name: `coordinates.${axis}` });

  const changeText = (text: string): void => {
    onEdit();
    // A pair that is still being typed stays in its field, and the form schema splits it.
    const isKeystroke = text.slice(0, -1) === field.value || text === field.value.slice(0, -1);
    const pair = isKeystroke ? undefined : splitCoordinatePair(text);
    if (pair) setValue("coordinates", pair, { shouldDirty: true });
    else field.onChange(text);
  };

  return (
    <TextField
      {...field}
      label={t(`log.coordinates.${axis}`)}
      // A number pad has no hemisphere letters. Android shows its text keyboard for this type.
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      selectTextOnFocus
      error={fieldState.error?.message}
      onChange={changeText}
    />
  );
};

/** The `coordinates` of the form in the enclosing `FormProvider`. A pasted pair fills both. */
export const CoordinateFields = ({ onEdit }: Props): ReactElement => (
  <FieldRow>
    <CoordinateField axis="latitude" onEdit={onEdit} />
    <CoordinateField axis="longitude" onEdit={onEdit} />
  </FieldRow>
);
