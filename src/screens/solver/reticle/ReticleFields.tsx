import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { NumberField, SegmentedControl } from "../../../components";
import { useWriteOperation } from "../../../hooks";
import { saveReticle } from "../../../services/storage";
import { ANGULAR_UNITS } from "../../../units";
import {
  FOCAL_PLANES,
  isBlank,
  MAGNIFICATION_RULE,
  parseDecimalField,
  type Reticle,
  type Rifle,
} from "../../../validation";

type Props = { rifle: Rifle; reticle: Reticle };

/** Each change is stored with the rifle, and resets the magnification to its initial value. */
export const ReticleFields = ({ rifle, reticle }: Props): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();
  const [calibrationText, setCalibrationText] = useState(reticle.calibratedMagnification ?? "");

  const updateReticle = (changes: Partial<Reticle>): boolean =>
    runWrite((database) =>
      saveReticle(database, rifle, { ...reticle, ...changes, magnification: undefined }),
    );

  const updateCalibration = (text: string): void => {
    setCalibrationText(text);
    updateReticle({ calibratedMagnification: parseDecimalField(text, MAGNIFICATION_RULE).value });
  };

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t("solver.reticle.unit")}
        options={ANGULAR_UNITS.map((unit) => ({ value: unit, label: unit }))}
        value={reticle.unit}
        onChange={(unit) => updateReticle({ unit })}
      />
      <SegmentedControl
        accessibilityLabel={t("solver.reticle.focalPlane")}
        options={FOCAL_PLANES.map((value) => ({
          value,
          label: t(`solver.reticle.focalPlanes.${value}`),
        }))}
        value={reticle.focalPlane}
        onChange={(focalPlane) => updateReticle({ focalPlane })}
      />
      {reticle.focalPlane === "second" && (
        <NumberField
          label={t("solver.reticle.calibration")}
          hint={t("solver.reticle.calibrationHint")}
          rule={MAGNIFICATION_RULE}
          unit={t("solver.reticle.powerUnit")}
          value={calibrationText}
          error={
            isBlank(calibrationText)
              ? undefined
              : parseDecimalField(calibrationText, MAGNIFICATION_RULE).error
          }
          onChange={updateCalibration}
        />
      )}
    </>
  );
};
