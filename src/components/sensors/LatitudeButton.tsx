import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";

import { isLocationFailure, useLocationRequest } from "../../hooks";
import { formatDecimal } from "../../units";
import { Button } from "../button/Button";
import { SensorFailureNotice } from "./SensorFailureNotice";

type Props = { onRead: (latitudeText: string) => void };

/** Reads the latitude to 0.1°, which suffices for Coriolis and does not locate the user. */
export const LatitudeButton = ({ onRead }: Props): ReactElement => {
  const { t } = useTranslation();
  const { status, requestCoordinates } = useLocationRequest();
  const reportLatitude = useLatestCallback(onRead);

  const readLatitude = async (): Promise<void> => {
    const coordinates = await requestCoordinates();
    if (coordinates) reportLatitude(formatDecimal(Number(coordinates.latitude), 1));
  };

  return (
    <>
      <Button
        variant="subtle"
        icon={LocateFixed}
        label={t("common.sensors.latitude.read")}
        isBusy={status === "pending"}
        onPress={readLatitude}
      />
      {isLocationFailure(status) && (
        <SensorFailureNotice
          message={t("common.sensors.failed", { reason: t(`log.location.failures.${status}`) })}
          isDenied={status === "denied"}
        />
      )}
    </>
  );
};
