import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, Text } from "../../../components";
import type { LocationRequest } from "../../../hooks";
import { CoordinateFields, type CoordinatesForm } from "./CoordinateFields";
import { LocationNotice } from "./LocationNotice";

type Props = { locationRequest: LocationRequest };

/** The coordinate fields of the enclosing `FormProvider`, with "Use my location". */
export const LocationFields = ({ locationRequest }: Props): ReactElement => {
  const { t } = useTranslation();
  const { setValue } = useFormContext<CoordinatesForm>();
  const { status, requestCoordinates, cancelRequest } = locationRequest;

  const fillCoordinates = async (): Promise<void> => {
    const coordinates = await requestCoordinates();
    if (coordinates)
      setValue("coordinates", coordinates, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <>
      <Button
        variant="subtle"
        icon={LocateFixed}
        label={t("log.location.use")}
        isBusy={status === "pending"}
        onPress={fillCoordinates}
      />
      <LocationNotice status={status} purpose="form" />
      <CoordinateFields onEdit={cancelRequest} />
      <Text variant="caption" tone="muted">
        {t("log.coordinates.hint")}
      </Text>
    </>
  );
};
