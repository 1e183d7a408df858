import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RING_SCORES, TARGET_FACES, type TargetFace } from "../../../analytics";
import {
  Button,
  Readout,
  ReadoutRow,
  SectionHeader,
  SegmentedControl,
  SelectField,
  Sheet,
} from "../../../components";
import { useDisplayUnits, useSolverDraft } from "../../../hooks";
import {
  convertQuantity,
  convertValue,
  formatQuantity,
  formatTrimmedDecimal,
} from "../../../units";
import { FACE_DISCIPLINES, type SolverInput } from "../../../validation";
import type { FaceSelection } from "./useFaceSelection";

export type FaceProps = {
  input: SolverInput;
  face: TargetFace;
  selection: FaceSelection;
  onChange: (selection: FaceSelection) => void;
};

const getDistanceM = ({ distance }: Pick<TargetFace, "distance">): number =>
  convertQuantity(distance, "m");

export const FaceSheet = ({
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
    <Sheet title={t("tools.target.face")} onClose={onClose}>
      <SegmentedControl
        accessibilityLabel={t("tools.target.discipline")}
        options={FACE_DISCIPLINES.map((value) => ({
          value,
          label: t(`tools.target.disciplines.${value}`),
        }))}
        value={selection.discipline}
        onChange={(discipline) => onChange({ ...selection, discipline })}
      />
      <SelectField
        label={t("tools.target.faceDistance")}
        options={TARGET_FACES[selection.discipline].map((option) => ({
          value: String(getDistanceM(option)),
          label: formatQuantity(option.distance),
        }))}
        value={String(getDistanceM(face))}
        onChange={(value) => onChange({ ...selection, distanceM: Number(value) })}
        hint={t("tools.target.faceHint", { distance: formatQuantity(input.distance) })}
      />
      {getDistanceM(face) !== getDistanceM(input) && (
        <Button
          label={t("tools.target.applyFaceDistance", { distance: formatQuantity(face.distance) })}
          onPress={applyFaceDistance}
        />
      )}
      <SectionHeader title={t("tools.target.ringDiameters")} detail={sizeUnit} />
      <ReadoutRow>
        {face.ringDiametersMm.map((diameterMm, index) => (
          <Readout
            key={index}
            label={t(`tools.target.scoreNames.${RING_SCORES[index]}`)}
            value={formatTrimmedDecimal(convertValue(diameterMm, "mm", sizeUnit), 1)}
          />
        ))}
      </ReadoutRow>
    </Sheet>
  );
};
