import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice, SwitchRow } from "../../../components";
import { type LocationRequest, usePreference, useWriteOperation } from "../../../hooks";
import { BLANK_COORDINATES, isBlank } from "../../../validation";
import { CoordinateFields, type CoordinatesForm } from "../location/CoordinateFields";
import { LocationNotice } from "../location/LocationNotice";
import { CollapsibleLocation } from "./CollapsibleLocation";

type Props = { locationRequest: LocationRequest };

/** An entry that is dated further back did not happen at the current position. */
const MAXIMUM_ENTRY_AGE_MINUTES = 15;

/** While the switch is on, each new entry requests a fix as its editor opens. */
export const LocationSwitch = ({ locationRequest }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<CoordinatesForm & { time: string }>();
  const { status, requestCoordinates, cancelRequest } = locationRequest;
  const isEnabled = usePreference("isFieldLocationEnabled");
  const runWrite = useWriteOperation();
  const [openingTimeMs] = useState(Date.now);
  const time = useWatch({ control, name: "time" });
  const isBackdated = differenceInMinutes(openingTimeMs, time) > MAXIMUM_ENTRY_AGE_MINUTES;
  const hasUneditedFix = useRef(false);

  const attachFix = useEffectEvent(async () => {
    if (!Object.values(getValues("coordinates")).every(isBlank)) return;
    const coordinates = await requestCoordinates();
    if (!coordinates) return;
    hasUneditedFix.current = true;
    setValue("coordinates", coordinates);
  });

  const detachFix = useEffectEvent(() => {
    cancelRequest();
    if (hasUneditedFix.current) setValue("coordinates", BLANK_COORDINATES);
  });

  useEffect(() => {
    if (isEnabled && !isBackdated) void attachFix();
    else detachFix();
  }, [isEnabled, isBackdated]);

  const keepTypedCoordinates = (): void => {
    cancelRequest();
    hasUneditedFix.current = false;
  };

  const changePreference = (isFieldLocationEnabled: boolean): void => {
    setValue("coordinates", BLANK_COORDINATES);
    runWrite((database) => database.updatePreferences({ isFieldLocationEnabled }));
  };

  return (
    <CollapsibleLocation status={status}>
      <SwitchRow
        label={t("log.location.attach")}
        detail={t("log.location.attachDetail")}
        value={isEnabled}
        onChange={changePreference}
      />
      <LocationNotice status={status} purpose="form" />
      {isEnabled && isBackdated && <Notice message={t("log.location.backdated")} />}
      {isEnabled && <CoordinateFields onEdit={keepTypedCoordinates} />}
    </CollapsibleLocation>
  );
};
