import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CollapsibleSection, TextField } from "../../components";
import { isBlank } from "../../validation";

/** The `notes` of the form in the enclosing `FormProvider`. It starts collapsed if they are blank. */
export const NotesField = (): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController<{ notes: string }>({ name: "notes" });
  const hasNotes = !isBlank(field.value);

  return (
    <CollapsibleSection
      title={t("log.fields.notes")}
      summary={hasNotes ? "" : t("common.optional")}
      hasError={fieldState.invalid}
      isInitiallyExpanded={hasNotes}
    >
      <TextField
        {...field}
        label={t("rifles.yourNotes")}
        isLabelHidden
        multiline
        error={fieldState.error?.message}
      />
    </CollapsibleSection>
  );
};
