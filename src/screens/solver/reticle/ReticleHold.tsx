import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  calculateCorrections,
  calculateReticleScale,
  findHoldoverDistanceM,
} from "../../../analytics";
import { sampleFlight, type TrajectoryRow } from "../../../ballistics";
import { Card, MessageCard, Notice, Readout, ReadoutRow, Text } from "../../../components";
import type { SolverSetup } from "../../../hooks";
import {
  calculateAngularSize,
  convertValue,
  type Correction,
  formatDecimal,
  formatDirectedCorrection,
  formatQuantity,
  formatTrimmedDecimal,
} from "../../../units";
import type { Reticle } from "../../../validation";
import { ReticleDrawing } from "./ReticleDrawing";

type Props = {
  setup: SolverSetup;
  row: TrajectoryRow;
  reticle: Reticle;
  magnification: number;
};

export const ReticleHold = ({ setup, row, reticle, magnification }: Props): ReactElement => {
  const { t } = useTranslation();
  const { profile, input, trajectoryInput, boreAngleRad } = setup;
  const path = sampleFlight(trajectoryInput, boreAngleRad);
  const { unit, focalPlane } = reticle;
  const scale = calculateReticleScale(reticle, magnification);
  if (!scale) {
    return (
      <MessageCard
        icon={LocateFixed}
        title={t("solver.reticle.noCalibration.title")}
        message={t("solver.reticle.noCalibration.message")}
      />
    );
  }

  /** The correction as it reads on the marks. */
  const scaleToMarks = (correction: Correction): Correction => ({
    ...correction,
    offsetMm: correction.offsetMm / scale.subtensionRatio,
  });
  const corrections = calculateCorrections(row, profile.rifle);
  const elevation = scaleToMarks(corrections.elevation);
  const windage = scaleToMarks(corrections.windage);
  const holdTexts = {
    elevation: formatDirectedCorrection(elevation, "elevation", unit),
    windage: formatDirectedCorrection(windage, "windage", unit),
  };
  const holdUnit = focalPlane === "first" ? unit : undefined;
  // Holding up and to the right puts the target below and to the left of the centre.
  const target = {
    x: -calculateAngularSize(windage.offsetMm, row.distanceM, unit),
    y: calculateAngularSize(elevation.offsetMm, row.distanceM, unit),
  };
  const isTargetVisible = Math.hypot(target.x, target.y) <= scale.visibleRadius;

  const formatMarkDistance = (mark: number): string | undefined => {
    const distanceM = findHoldoverDistanceM(path, mark * scale.milPerUnit);
    if (distanceM === undefined) return undefined;
    return formatDecimal(convertValue(distanceM, "m", input.distance.unit), 0);
  };

  return (
    <>
      <Card tone="accent" className="py-2">
        <ReadoutRow>
          <Readout
            label={t("solver.reticle.hold")}
            tone="accent"
            value={holdTexts.elevation}
            unit={holdUnit}
          />
          <Readout
            label={t("solver.axes.windage")}
            tone="wind"
            value={holdTexts.windage}
            unit={holdUnit}
          />
          <Readout
            label={t("solver.reticle.atPower")}
            value={t("solver.reticle.power", { magnification })}
          />
        </ReadoutRow>
        {focalPlane === "second" && (
          <Text variant="caption" tone="muted">
            {t("solver.reticle.subtension", {
              unit,
              angle: formatTrimmedDecimal(scale.subtensionRatio, 2),
            })}
          </Text>
        )}
      </Card>
      <ReticleDrawing
        summary={t("solver.reticle.picture", holdTexts)}
        visibleRadius={scale.visibleRadius}
        target={isTargetVisible ? target : undefined}
        formatMarkDistance={formatMarkDistance}
      />
      {isTargetVisible ? (
        <Text variant="caption" tone="muted" className="text-center">
          {t("solver.reticle.legend", { distance: formatQuantity(input.distance) })}
        </Text>
      ) : (
        <Notice tone="wind" message={t("solver.reticle.outsideView")} />
      )}
    </>
  );
};
