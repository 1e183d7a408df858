import Thermometer from "lucide-react-native/icons/thermometer";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { createMeasuredVelocity, isSameLoadVelocity } from "../../../../analytics";
import {
  useAppNavigation,
  useDisplayUnits,
  useOverlays,
  useWriteOperation,
} from "../../../../hooks";
import { updateLoadFromString } from "../../../../services/storage";
import type { LoadVelocity } from "../../../../validation";
import { describeLoadVelocity } from "./describeLoadVelocity";
import { listStringWarnings } from "./listStringWarnings";
import type { StringRecords } from "./stringRecords";

type LoadUpdate = {
  isVelocityInUse: boolean;
  applyVelocity: () => Promise<void>;
  applySensitivity: (powderSensitivity: LoadVelocity["powderSensitivity"]) => Promise<void>;
};

export const useLoadUpdate = ({ velocityString, load }: StringRecords): LoadUpdate => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showDialog } = useOverlays();
  const runWrite = useWriteOperation();
  const measured = createMeasuredVelocity(load, velocityString, useDisplayUnits().velocity);

  const updateLoad = async (fields: LoadVelocity): Promise<void> => {
    const warnings = listStringWarnings({ velocityString, load });
    const isConfirmed =
      warnings.length === 0 ||
      (await showDialog({
        icon: TriangleAlert,
        title: t("velocityStrings.warnings.question"),
        message: warnings.join("\n"),
        confirmLabel: t("velocityStrings.warnings.confirm"),
        isDestructive: true,
      }));
    if (isConfirmed)
      runWrite((database) => updateLoadFromString(database, load, velocityString, fields));
  };

  const requestTemperature = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: Thermometer,
      title: t("velocityStrings.missingTemperature.title"),
      message: t("velocityStrings.missingTemperature.message"),
      confirmLabel: t("velocityStrings.missingTemperature.confirm"),
    });
    if (isConfirmed) navigation.navigate("VelocityStringEditor", { stringId: velocityString.id });
  };

  return {
    isVelocityInUse: measured !== undefined && isSameLoadVelocity(load, measured),
    applyVelocity: () => (measured ? updateLoad(measured) : requestTemperature()),
    applySensitivity: async (powderSensitivity) => {
      if (load.powderTemperature) return updateLoad({ ...load, powderSensitivity });
      if (!measured?.powderTemperature) return requestTemperature();

      // A sensitivity needs a velocity of known temperature, and only the string has one.
      const isConfirmed = await showDialog({
        icon: Thermometer,
        title: t("velocityStrings.useBoth.title"),
        message: t("velocityStrings.useBoth.message", { velocity: describeLoadVelocity(measured) }),
        confirmLabel: t("velocityStrings.useBoth.confirm"),
      });
      if (isConfirmed) updateLoad({ ...measured, powderSensitivity });
    },
  };
};
