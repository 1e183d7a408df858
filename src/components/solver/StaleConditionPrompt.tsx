import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSolverDraft } from "../../hooks";
import { CONDITION_FIELDS, type ConditionName } from "../../validation";
import { Button } from "../button/Button";
import { Notice } from "../notice/Notice";
import { useStaleConditionLabel } from "./useStaleConditionLabel";

type Props = { condition: ConditionName };

/** Lets the user confirm an old condition, by storing one of its fields unchanged. */
export const StaleConditionPrompt = ({ condition }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { draft, updateDraft } = useSolverDraft();
  const label = useStaleConditionLabel(condition);
  if (!label) return null;

  const [field] = CONDITION_FIELDS[condition];
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Notice tone="wind" message={label} />
      </View>
      <Button
        variant="subtle"
        label={t("solver.age.confirm")}
        onPress={() => updateDraft({ [field]: draft[field] })}
      />
    </View>
  );
};
