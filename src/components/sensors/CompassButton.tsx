import Compass from "lucide-react-native/icons/compass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SensorButton } from "./SensorButton";

type Props = { onRead: (azimuthText: string) => void };

export const CompassButton = ({ onRead }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <SensorButton
      sensorName="compass"
      icon={Compass}
      hint={t("common.sensors.compass.hint")}
      onRead={(headingDeg) => onRead(String(Math.round(headingDeg) % 360))}
    />
  );
};
