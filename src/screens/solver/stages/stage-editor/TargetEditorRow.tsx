import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactElement, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormQuantityField, IconButton, Text } from "../../../../components";
import { describeTarget } from "../../../../services/reports/stages";
import { bindSummaryParts } from "../../../../units";
import { DISTANCE_RULE, type StageForm, targetDetailsFormSchema } from "../../../../validation";
import { TargetDetailFields } from "./TargetDetailFields";
import type { TargetList } from "./useTargetList";

type Props = { index: number; targetList: TargetList; autoFocus: boolean };

/** A target's distance and order. Its other fields cannot be collapsed while one is invalid. */
export const TargetEditorRow = ({ index, targetList, autoFocus }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control } = useFormContext<StageForm>();
  const { rowIds, moveTarget, removeTarget, focusNextDistance } = targetList;
  const [isExpanded, setIsExpanded] = useState(false);
  const target = useWatch({ control, name: `targets.${index}` });
  const details = targetDetailsFormSchema.safeParse(target).data;
  const summary = details && describeTarget(details);
  const number = index + 1;

  return (
    <View className="gap-1">
      <View className="flex-row items-start">
        <View className="h-12 w-7 justify-center" aria-hidden>
          <Text variant="strong" tone="muted">
            {number}
          </Text>
        </View>
        <View className="flex-1">
          <FormQuantityField
            control={control}
            name={`targets.${index}.distance`}
            label={t("solver.stages.editor.fieldLabel", {
              field: t("solver.stages.editor.fields.distance"),
              number,
            })}
            isLabelHidden
            rule={DISTANCE_RULE}
            autoFocus={autoFocus}
            // An iOS number pad has no return key, so React Native shows it in a toolbar.
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => focusNextDistance(index)}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          hasBorder={false}
          accessibilityLabel={t("solver.stages.editor.moveUp", { number })}
          isDisabled={index === 0}
          onPress={() => moveTarget(index, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          hasBorder={false}
          accessibilityLabel={t("solver.stages.editor.moveDown", { number })}
          isDisabled={number === rowIds.length}
          onPress={() => moveTarget(index, index + 1)}
        />
        <IconButton
          icon={isExpanded ? ChevronUp : Ellipsis}
          accessibilityLabel={t(
            `solver.stages.editor.${isExpanded ? "hideDetails" : "showDetails"}`,
            { number },
          )}
          isDisabled={isExpanded && !details}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <TargetDetailFields
          index={index}
          onRemove={rowIds.length > 1 ? () => removeTarget(index) : undefined}
        />
      )}
      {!isExpanded && summary ? (
        <Text variant="caption" tone="muted" className="pl-7">
          {bindSummaryParts(summary)}
        </Text>
      ) : null}
    </View>
  );
};
