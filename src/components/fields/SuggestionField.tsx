import type { ReactElement } from "react";

import { normaliseName } from "../../validation";
import { ChoiceChips } from "../choice-chips/ChoiceChips";
import { TextField, type TextFieldProps } from "./TextField";

const MAXIMUM_CHOICE_COUNT = 6;

type Props = TextFieldProps & { suggestions: readonly string[]; suggestionsLabel: string };

/** Free text, with the first `suggestions` as choices. Typing narrows them to those that match. */
export const SuggestionField = ({
  suggestions,
  suggestionsLabel,
  ...fieldProps
}: Props): ReactElement => {
  const typedKey = normaliseName(fieldProps.value);
  const selectedName = suggestions.find((name) => normaliseName(name) === typedKey) ?? "";

  const firstNames = suggestions.slice(0, MAXIMUM_CHOICE_COUNT);
  const choices = firstNames.includes(selectedName)
    ? firstNames
    : suggestions
        .filter((name) => normaliseName(name).includes(typedKey))
        .slice(0, MAXIMUM_CHOICE_COUNT);

  return (
    <>
      <TextField autoCorrect={false} {...fieldProps} />
      {choices.some((name) => name !== selectedName) && (
        <ChoiceChips
          label={suggestionsLabel}
          isLabelHidden
          options={choices.map((name) => ({ value: name, label: name }))}
          value={selectedName}
          onChange={fieldProps.onChange}
        />
      )}
    </>
  );
};
