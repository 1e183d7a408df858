import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getSpeciesKey, listSpecies } from "../../../analytics";
import { ChoiceChips, TextField } from "../../../components";
import { useFieldEntries } from "../../../hooks";
import type { FieldEntryForm } from "../../../validation";

const MAXIMUM_CHOICE_COUNT = 6;

/** Free text, with the latest species as choices. Typing narrows them to those that match. */
export const SpeciesField = (): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController<FieldEntryForm, "species">({ name: "species" });
  const speciesNames = listSpecies(useFieldEntries());
  const typedKey = getSpeciesKey(field.value);
  const selectedName = speciesNames.find((name) => getSpeciesKey(name) === typedKey) ?? "";

  const latestNames = speciesNames.slice(0, MAXIMUM_CHOICE_COUNT);
  const choices = latestNames.includes(selectedName)
    ? latestNames
    : speciesNames
        .filter((name) => getSpeciesKey(name).includes(typedKey))
        .slice(0, MAXIMUM_CHOICE_COUNT);

  return (
    <>
      <TextField
        {...field}
        label={t("log.animal.species")}
        placeholder={t("log.animal.speciesPlaceholder")}
        autoCorrect={false}
        error={fieldState.error?.message}
      />
      {choices.length > 0 && (
        <ChoiceChips
          label={t("log.animal.speciesChoices")}
          isLabelHidden
          options={choices.map((name) => ({ value: name, label: name }))}
          value={selectedName}
          onChange={field.onChange}
        />
      )}
    </>
  );
};
