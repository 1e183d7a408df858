import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useNameOptions } from "../../hooks";
import type { SessionForm } from "../../validation";
import { FieldWithAction } from "../fields/FieldWithAction";
import { FormSelectField } from "../fields/FormFields";
import { TextField } from "../fields/TextField";

/** The `venue` of the enclosing `FormProvider`: a stored venue, or the name of a new one. */
export const VenueField = (): ReactElement => {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<Pick<SessionForm, "venue">>();
  const venueOptions = useNameOptions("venues", t("log.noVenue"));
  const { value: isNew, onChange: setIsNew } = useController({
    control,
    name: "venue.isNew",
  }).field;
  // It is registered before its input mounts, because a failed save focuses in registration order.
  const { field, fieldState } = useController({ control, name: "venue.name" });

  useEffect(() => {
    if (isNew) setFocus("venue.name");
  }, [isNew, setFocus]);

  return (
    <FieldWithAction
      action={{
        icon: isNew ? X : Plus,
        accessibilityLabel: t(`log.sessionEditor.${isNew ? "chooseVenue" : "addVenue"}`),
        onPress: () => setIsNew(!isNew),
      }}
    >
      {isNew ? (
        <TextField
          {...field}
          error={fieldState.error?.message}
          label={t("log.sessionEditor.newVenue")}
          placeholder={t("log.venueEditor.namePlaceholder")}
          hint={t("log.sessionEditor.newVenueHint")}
          autoCapitalize="words"
        />
      ) : (
        <FormSelectField
          control={control}
          name="venue.id"
          label={t("log.fields.venue")}
          options={venueOptions}
        />
      )}
    </FieldWithAction>
  );
};
