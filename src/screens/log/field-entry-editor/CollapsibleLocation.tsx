import type { ReactElement, ReactNode } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CollapsibleSection } from "../../../components";
import { isLocationFailure, type LocationStatus } from "../../../hooks";
import { isBlank } from "../../../validation";
import type { CoordinatesForm } from "../location/CoordinateFields";

type Props = { status: LocationStatus; children: ReactNode };

/** Its summary is the coordinates of the enclosing `FormProvider`, or why there are none. */
export const CollapsibleLocation = ({ status, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control } = useFormContext<CoordinatesForm>();
  const { latitude, longitude } = useWatch({ control, name: "coordinates" });
  const { errors } = useFormState({ control });
  const coordinatesText = [latitude, longitude].filter((text) => !isBlank(text)).join(", ");
  const statusText = isLocationFailure(status)
    ? t(`log.location.failures.${status}`)
    : t(status === "pending" ? "log.location.finding" : "log.location.notAttached");

  return (
    <CollapsibleSection
      title={t("log.location.title")}
      summary={coordinatesText || statusText}
      hasError={errors.coordinates !== undefined}
    >
      {children}
    </CollapsibleSection>
  );
};
