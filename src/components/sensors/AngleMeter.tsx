import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { ANGLE_SAMPLE_COUNT, smoothAngle } from "../../analytics/solver";
import { useServices } from "../../hooks";
import { Button } from "../button/Button";
import { LiveAngleCard } from "./LiveAngleCard";
import { SensorFailureNotice } from "./SensorFailureNotice";
import { useSensor } from "./useSensor";

type Props = { onRead: (angleDeg: number) => void };

/** A button that opens into the live angle. Renders nothing on a phone without the sensor. */
export const AngleMeter = ({ onRead }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [samplesDeg, setSamplesDeg] = useState<number[]>([]);
  const { isAvailable, status, startReading, stopReading } = useSensor(
    "inclinometer",
    (sampleDeg) => setSamplesDeg((previous) => [...previous, sampleDeg].slice(-ANGLE_SAMPLE_COUNT)),
  );
  const angle = smoothAngle(samplesDeg);

  const startMeasuring = (): void => {
    Keyboard.dismiss();
    setSamplesDeg([]);
    void startReading();
  };

  const acceptAngle = (): void => {
    if (!angle) return;
    stopReading();
    haptics.playTick();
    onRead(angle.angleDeg);
  };

  if (!isAvailable) return null;
  if (status !== "reading") {
    return (
      <>
        <Button
          variant="subtle"
          icon={Smartphone}
          label={t("common.sensors.inclinometer.read")}
          onPress={startMeasuring}
        />
        {status !== "idle" && (
          <SensorFailureNotice
            message={t("common.sensors.failed", {
              reason: t(`common.sensors.inclinometer.${status}`),
            })}
            isDenied={status === "denied"}
          />
        )}
      </>
    );
  }

  return (
    <>
      <LiveAngleCard angle={angle} onPress={acceptAngle} />
      <View className="flex-row gap-2">
        <Button
          variant="subtle"
          className="grow"
          label={t("common.cancel")}
          onPress={stopReading}
        />
        <Button
          variant="primary"
          className="grow"
          label={t("common.sensors.inclinometer.accept")}
          isDisabled={!angle}
          onPress={acceptAngle}
        />
      </View>
    </>
  );
};
