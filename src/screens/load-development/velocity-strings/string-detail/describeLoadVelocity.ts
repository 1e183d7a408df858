import { i18n } from "../../../../i18n";
import { bindUnits, formatQuantity } from "../../../../units";
import { isVelocityAdvertised, type LoadVelocity } from "../../../../validation";

/** "841 m/s at 5 °C, trued, 0.32 m/s/°C" */
export const describeLoadVelocity = (fields: LoadVelocity): string => {
  const { muzzleVelocity, powderTemperature, powderSensitivity, velocityTruing } = fields;
  const velocity = formatQuantity(muzzleVelocity);
  const parts = [
    powderTemperature
      ? i18n.t("velocityStrings.load.velocityAt", {
          velocity,
          temperature: formatQuantity(powderTemperature),
        })
      : velocity,
    velocityTruing && i18n.t("velocityStrings.load.trued"),
    isVelocityAdvertised(fields) && i18n.t("velocityStrings.load.advertised"),
    powderSensitivity && formatQuantity(powderSensitivity),
  ];
  return bindUnits(parts.filter(Boolean).join(", "));
};
