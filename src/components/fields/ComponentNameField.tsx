import type { ReactElement } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { listComponentNames, type NamedComponent } from "../../analytics";
import { useRecords } from "../../hooks";
import { SuggestionField } from "./SuggestionField";

type Props<Form extends FieldValues, Values> = {
  control: Control<Form, unknown, Values>;
  name: FieldPathByValue<Form, string>;
  component: NamedComponent;
};

/** Offers the names in use. Charge limits are found by the powder's name, so a typo escapes them. */
export const ComponentNameField = <Form extends FieldValues, Values>({
  control,
  name,
  component,
}: Props<Form, Values>): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const loads = useRecords("loads");
  const tests = useRecords("loadTests");
  const label = t(`rifles.recipe.fields.${component}`);

  return (
    <SuggestionField
      {...field}
      label={label}
      error={fieldState.error?.message}
      suggestions={listComponentNames(component, [...loads.values()], tests.values())}
      suggestionsLabel={t("rifles.recipe.usedNames", { field: label })}
    />
  );
};
