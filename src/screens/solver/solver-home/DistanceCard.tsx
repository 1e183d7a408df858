import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Card,
  DistanceDial,
  Notice,
  Text,
  ThemedTextInput,
  UnitButton,
  useQuantityInput,
} from "../../../components";
import { useSolverDraft } from "../../../hooks";
import { DISTANCE_RULE, type ProjectileType } from "../../../validation";

type Props = { projectile: ProjectileType };

export const DistanceCard = ({ projectile }: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, errors, updateDraft } = useSolverDraft();
  const { text, unit } = draft.distance;
  const label = t("solver.distance.label");
  const { changeText, completeEdit, selectNextUnit } = useQuantityInput(
    DISTANCE_RULE,
    draft.distance,
    (distance) => updateDraft({ distance }),
  );

  return (
    <Card tone={errors.distance ? "danger" : "border"} className="gap-1 pt-0">
      <View className="-mr-2 flex-row items-center">
        <Text variant="label" tone="muted" aria-hidden>
          {label}
        </Text>
        <ThemedTextInput
          aria-label={label}
          className="h-12 flex-1 p-0 text-right font-mono-bold text-[30px] text-accent"
          keyboardType="decimal-pad"
          selectTextOnFocus
          allowFontScaling={false}
          value={text}
          onChangeText={changeText}
          onBlur={completeEdit}
        />
        <UnitButton fieldLabel={label} unit={unit} onPress={selectNextUnit} />
      </View>
      {errors.distance && <Notice tone="danger" message={errors.distance} />}
      <DistanceDial
        projectile={projectile}
        distance={draft.distance}
        onChange={(distance) => updateDraft({ distance })}
      />
    </Card>
  );
};
