import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Card,
  Notice,
  RulerDial,
  Text,
  ThemedTextInput,
  UnitButton,
  useQuantityInput,
} from "../../../components";
import { useSolverDraft } from "../../../hooks";
import { formatQuantity } from "../../../units";
import {
  DISTANCE_RULE,
  getRangeInUnit,
  parseQuantity,
  type ProjectileType,
} from "../../../validation";

const DIAL_STEPS: Record<ProjectileType, number> = { bullet: 5, pellet: 1 };

type Props = { projectile: ProjectileType };

export const DistanceCard = ({ projectile }: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, errors, updateDraft } = useSolverDraft();
  const { text, unit } = draft.distance;
  const label = t("solver.distance.label");
  const range = getRangeInUnit(DISTANCE_RULE, unit);
  const minimum = Math.ceil(range.minimum);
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
      <RulerDial
        accessibilityLabel={t("solver.distance.dial")}
        valueText={formatQuantity(draft.distance)}
        value={parseQuantity(draft.distance, DISTANCE_RULE).value ?? minimum}
        onChange={(value) => updateDraft({ distance: { text: String(value), unit } })}
        minimum={minimum}
        maximum={Math.floor(range.maximum)}
        step={DIAL_STEPS[projectile]}
        decrementButton={{ icon: Minus, accessibilityLabel: t("solver.distance.decrease") }}
        incrementButton={{ icon: Plus, accessibilityLabel: t("solver.distance.increase") }}
        gestureTestId="distance-dial"
      />
    </Card>
  );
};
