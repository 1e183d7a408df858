import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TargetFace } from "../../../analytics";
import {
  Button,
  listDisciplineOptions,
  listFaceOptions,
  Readout,
  ReadoutRow,
  SectionHeader,
  SelectField,
} from "../../../components";
import { useDisplayUnits, useSolverDraft } from "../../../hooks";
import {
  convertQuantity,
  convertValue,
  formatQuantity,
  formatTrimmedDecimal,
} from "../../../units";
import type { SolverInput } from "../../../validation";
import { findRingName } from "./scoreNames";
import type { FaceSelection } from "./useFaceSelection";

export type FaceProps = {
  input: SolverInput;
  face: TargetFace;
  selection: FaceSelection;
  onChange: (selection: FaceSelection) => void;
};

const getDistanceM = ({ distance }: Pick<TargetFace, "distance">): number =>
  convertQuantity(distance, "m");

export const FaceSelector = ({
  input,
  face,
  selection,
  onChange,
  onClose,
}: FaceProps & { onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const { updateDraft } = useSolverDraft();
  const sizeUnit = useDisplayUnits().length;

  const applyFaceDistance = (): void => {
    updateDraft({ distance: face.distance });
    onChange({ discipline: selection.discipline });
    onClose();
  };

  return (
    <>
      <SelectField
        label={t("tools.target.discipline")}
        options={listDisciplineOptions()}
        value={selection.discipline}
        onChange={(discipline) => onChange({ ...selection, discipline })}
      />
      <SelectField
        label={t(`tools.target.faceLabels.${selection.discipline}`)}
        options={listFaceOptions(selection.discipline)}
        value={String(getDistanceM(face))}
        onChange={(value) => onChange({ ...selection, distanceM: Number(value) })}
        hint={t("tools.target.faceHint", { distance: formatQuantity(input.distance) })}
      />
      {getDistanceM(face) !== getDistanceM(input) && (
        <Button label={t("tools.target.applyFaceDistance")} onPress={applyFaceDistance} />
      )}
      <SectionHeader title={t("tools.target.ringDiameters")} detail={sizeUnit} />
      <ReadoutRow>
        {face.rings.map(({ score, diameterMm }) => (
          <Readout
            key={score}
            label={findRingName(face, score) ?? t("tools.target.ring", { score })}
            value={formatTrimmedDecimal(convertValue(diameterMm, "mm", sizeUnit), 1)}
          />
        ))}
      </ReadoutRow>
    </>
  );
};
