import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, RulerDial, Text } from "../../../components";
import { useSolverToolsUpdate } from "../../../hooks";
import { MAGNIFICATION_RULE } from "../../../validation";

const MAGNIFICATION_STEP = 1;

type Props = { magnification: number };

export const MagnificationCard = ({ magnification }: Props): ReactElement => {
  const { t } = useTranslation();
  const updatePreferences = useSolverToolsUpdate();
  const label = t("solver.reticle.magnification");
  const valueText = t("solver.reticle.power", { magnification });

  return (
    <Card className="gap-1 pt-1">
      <View className="flex-row items-center justify-between" aria-hidden>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text variant="value" tone="accent">
          {valueText}
        </Text>
      </View>
      <RulerDial
        accessibilityLabel={label}
        valueText={valueText}
        value={magnification}
        onChange={(value) => updatePreferences({ magnification: value })}
        minimum={MAGNIFICATION_RULE.minimum}
        maximum={MAGNIFICATION_RULE.maximum}
        step={MAGNIFICATION_STEP}
        decrementButton={{ icon: ZoomOut, accessibilityLabel: t("solver.reticle.zoomOut") }}
        incrementButton={{ icon: ZoomIn, accessibilityLabel: t("solver.reticle.zoomIn") }}
        gestureTestId="magnification-dial"
      />
    </Card>
  );
};
