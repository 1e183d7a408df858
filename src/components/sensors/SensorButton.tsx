import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks";
import { Button } from "../button/Button";
import { Notice } from "../notice/Notice";
import { SensorFailureNotice } from "./SensorFailureNotice";
import { useSensor } from "./useSensor";

type Props = {
  sensorName: "barometer" | "compass";
  icon: LucideIcon;
  /** How to hold the phone. */
  hint?: string;
  onRead: (reading: number) => void;
};

/** Takes one reading on a tap. Renders nothing on a phone without the sensor. */
export const SensorButton = ({ sensorName, icon, hint, onRead }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { isAvailable, status, startReading } = useSensor(sensorName, (reading, stopReading) => {
    stopReading();
    haptics.playTick();
    onRead(reading);
  });

  if (!isAvailable) return null;
  return (
    <>
      <Button
        variant="subtle"
        icon={icon}
        label={t(`common.sensors.${sensorName}.read`)}
        isBusy={status === "reading"}
        onPress={startReading}
      />
      {status === "denied" || status === "timeout" ? (
        <SensorFailureNotice
          message={t("common.sensors.failed", {
            reason: t(`common.sensors.${sensorName}.${status}`),
          })}
          isDenied={status === "denied"}
        />
      ) : (
        hint !== undefined && <Notice message={hint} />
      )}
    </>
  );
};
