import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { findNearestFace } from "../../../../analytics";
import {
  listDisciplineOptions,
  listFaceOptions,
  type Option,
  SelectField,
} from "../../../../components";
import { convertQuantity } from "../../../../units";
import { FACE_DISCIPLINES, type FaceDiscipline, type FaceForm } from "../../../../validation";

const findDiscipline = (value: string): FaceDiscipline | undefined =>
  FACE_DISCIPLINES.find((discipline) => discipline === value);

/** The discipline and the face of the enclosing `FormProvider`. */
export const FaceFields = (): ReactElement => {
  const { t } = useTranslation();
  const { control } = useFormContext<{ face: FaceForm }>();
  const disciplineInput = useController({ control, name: "face.discipline" });
  const faceInput = useController({ control, name: "face.faceDistanceM" });
  const discipline = findDiscipline(disciplineInput.field.value);
  const faceDistanceM = faceInput.field.value;

  const addPrompt = (options: Option<string>[], value: string): Option<string>[] =>
    value === "" ? [{ value, label: t("log.scoreBook.face.choose") }, ...options] : options;

  const changeDiscipline = (value: string): void => {
    disciplineInput.field.onChange(value);
    const newDiscipline = findDiscipline(value);
    if (!newDiscipline || faceDistanceM === "") return;

    const { distance } = findNearestFace(newDiscipline, Number(faceDistanceM));
    faceInput.field.onChange(String(convertQuantity(distance, "m")));
  };

  return (
    <>
      <SelectField
        label={t("tools.target.discipline")}
        options={addPrompt(listDisciplineOptions(), disciplineInput.field.value)}
        value={disciplineInput.field.value}
        onChange={changeDiscipline}
        error={disciplineInput.fieldState.error?.message}
      />
      {discipline && (
        <SelectField
          label={t("log.scoreBook.face.label")}
          options={addPrompt(listFaceOptions(discipline), faceDistanceM)}
          value={faceDistanceM}
          onChange={faceInput.field.onChange}
          error={faceInput.fieldState.error?.message}
        />
      )}
    </>
  );
};
