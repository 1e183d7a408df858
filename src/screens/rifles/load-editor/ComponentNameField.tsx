import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { listComponentNames, type NamedComponent } from "../../../analytics";
import { SuggestionField } from "../../../components";
import { useRecords } from "../../../hooks";
import type { LoadSectionProps } from "./loadSectionProps";

type Props = LoadSectionProps & { component: NamedComponent };

export const ComponentNameField = ({ form: { control }, component }: Props): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `recipe.${component}` });
  const loads = useRecords("loads");
  const tests = useRecords("loadTests");
  const label = t(`rifles.recipe.fields.${component}`);

  return (
    <SuggestionField
      {...field}
      label={label}
      error={fieldState.error?.message}
      suggestions={listComponentNames(component, loads.values(), tests.values())}
      suggestionsLabel={t("rifles.recipe.usedNames", { field: label })}
    />
  );
};
