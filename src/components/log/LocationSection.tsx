import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactElement, useEffect, useState } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { LocationRequest } from "../../hooks";
import type { Coordinates } from "../../validation";
import { Button } from "../button/Button";
import { SectionHeader } from "../section-header/SectionHeader";
import { Text } from "../text/Text";
import { CoordinateFields, type CoordinatesForm } from "./CoordinateFields";
import { LocationNotice } from "./LocationNotice";

type Props = { locationRequest: LocationRequest; storedCoordinates: Coordinates | undefined };

/** The coordinate fields of the enclosing `FormProvider`, with "Use my location". */
export const LocationSection = ({ locationRequest, storedCoordinates }: Props): ReactElement => {
  const { t } = useTranslation();
  const { getFieldState, resetField, setValue } = useFormContext<CoordinatesForm>();
  const { status, requestCoordinates, cancelRequest } = locationRequest;
  const [initialCoordinates] = useState(storedCoordinates);
  const lateFix = storedCoordinates === initialCoordinates ? undefined : storedCoordinates;

  // The fix of an earlier save can reach the record while this form is open.
  useEffect(() => {
    if (lateFix && !getFieldState("coordinates").isDirty) {
      resetField("coordinates", { defaultValue: lateFix });
    }
  }, [lateFix, getFieldState, resetField]);

  const fillCoordinates = async (): Promise<void> => {
    const coordinates = await requestCoordinates();
    if (coordinates)
      setValue("coordinates", coordinates, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <>
      <SectionHeader title={t("log.location.title")} detail={t("common.optional")} />
      <CoordinateFields onEdit={cancelRequest} />
      <Text variant="caption" tone="muted">
        {t("log.coordinates.hint")}
      </Text>
      <Button
        variant="subtle"
        icon={LocateFixed}
        label={t("log.location.use")}
        isBusy={status === "pending"}
        onPress={fillCoordinates}
      />
      <LocationNotice status={status} purpose="form" />
    </>
  );
};
