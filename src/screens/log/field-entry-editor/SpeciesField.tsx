import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { listSpecies } from "../../../analytics";
import { SuggestionField } from "../../../components";
import { useRecords } from "../../../hooks";
import type { FieldEntryForm } from "../../../validation";

export const SpeciesField = (): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController<FieldEntryForm, "species">({ name: "species" });
  const speciesNames = listSpecies(useRecords("fieldEntries").values());

  return (
    <SuggestionField
      {...field}
      label={t("log.animal.species")}
      placeholder={t("log.animal.speciesPlaceholder")}
      error={fieldState.error?.message}
      suggestions={speciesNames}
      suggestionsLabel={t("log.animal.speciesChoices")}
    />
  );
};
