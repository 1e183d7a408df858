import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  CoordinateFields,
  type CoordinatesForm,
  LocationNotice,
  SectionHeader,
  SwitchRow,
} from "../../../components";
import { type LocationRequest, usePreference, useWriteOperation } from "../../../hooks";

type Props = { locationRequest: LocationRequest };

/** While the switch is on, each new entry requests a fix as its editor opens. */
export const LocationSwitch = ({ locationRequest }: Props): ReactElement => {
  const { t } = useTranslation();
  const { resetField, setValue } = useFormContext<CoordinatesForm>();
  const { status, requestCoordinates, cancelRequest } = locationRequest;
  const isEnabled = usePreference("isFieldLocationEnabled");
  const runWrite = useWriteOperation();

  const fillCoordinates = useEffectEvent(async () => {
    const coordinates = await requestCoordinates();
    if (coordinates) setValue("coordinates", coordinates);
  });

  useEffect(() => {
    if (isEnabled) void fillCoordinates();
  }, [isEnabled]);

  const changePreference = (isFieldLocationEnabled: boolean): void => {
    cancelRequest();
    resetField("coordinates");
    runWrite((database) => database.updatePreferences({ isFieldLocationEnabled }));
  };

  return (
    <>
      <SectionHeader title={t("log.location.title")} detail={t("common.optional")} />
      <SwitchRow
        label={t("log.location.attach")}
        detail={t("log.location.attachDetail")}
        value={isEnabled}
        onChange={changePreference}
      />
      <LocationNotice status={status} purpose="form" />
      {isEnabled && <CoordinateFields onEdit={cancelRequest} />}
    </>
  );
};
