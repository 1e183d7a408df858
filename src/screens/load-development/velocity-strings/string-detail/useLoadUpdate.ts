import Thermometer from "lucide-react-native/icons/thermometer";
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
import type { StringRecords } from "./stringRecords";

type LoadUpdate = {
  isVelocityInUse: boolean;
  applyVelocity: () => void;
  applySensitivity: (powderSensitivity: LoadVelocity["powderSensitivity"]) => Promise<void>;
};

export const useLoadUpdate = ({ velocityString, load }: StringRecords): LoadUpdate => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showDialog, showToast } = useOverlays();
  const runWrite = useWriteOperation();
  const measured = createMeasuredVelocity(load, velocityString, useDisplayUnits().velocity);

  const updateLoad = (fields: LoadVelocity): void => {
    runWrite(
      (database) => updateLoadFromString(database, load, velocityString, fields),
      () =>
        showToast(t("velocityStrings.load.updated", { velocity: describeLoadVelocity(fields) })),
    );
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
    applyVelocity: () => (measured ? updateLoad(measured) : void requestTemperature()),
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
