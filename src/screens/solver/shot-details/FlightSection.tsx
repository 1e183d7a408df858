import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { calculateDensityAltitudeM, findApex, type TrajectoryRow } from "../../../ballistics";
import { KeyValueRow, SectionHeader } from "../../../components";
import { type SolverSetup, useDisplayUnits } from "../../../hooks";
import { formatVelocityInUse } from "../../../services/reports";
import { formatDecimal, formatDistance, formatOffset, formatQuantity } from "../../../units";

type Props = { setup: SolverSetup; row: TrajectoryRow };

export const FlightSection = ({ setup, row }: Props): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
  const { input, trajectoryInput, boreAngleRad } = setup;
  const apex = findApex(trajectoryInput, boreAngleRad, row.distanceM);

  return (
    <View>
      <SectionHeader title={t("solver.shotDetails.flight")} />
      <KeyValueRow label={t("solver.shotDetails.mach")} value={formatDecimal(row.mach, 2)} />
      <KeyValueRow
        label={t("solver.shotDetails.apex")}
        value={
          apex &&
          t("solver.shotDetails.apexValue", {
            height: `${formatOffset(apex.totalPathMm, units.offset)} ${units.offset}`,
            distance: formatDistance(apex.distanceM, input.distance.unit),
          })
        }
      />
      <KeyValueRow
        label={t("solver.shotDetails.densityAltitude")}
        value={formatDistance(
          calculateDensityAltitudeM(trajectoryInput.atmosphere),
          units.altitude,
        )}
      />
      {trajectoryInput.powder && (
        <KeyValueRow
          label={t("rifles.fields.muzzleVelocity")}
          detail={t("solver.shotDetails.velocityAt", {
            temperature: formatQuantity(input.temperature),
          })}
          value={formatVelocityInUse(trajectoryInput, units.velocity)}
        />
      )}
    </View>
  );
};
