import MoveRight from "lucide-react-native/icons/move-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SmoothedAngle } from "../../analytics/solver";
import { describeSlope } from "../../services/reports";
import { NO_VALUE } from "../../units";
import { Card } from "../card/Card";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

type Props = { angle: SmoothedAngle | undefined; onPress: () => void };

/** The whole card is a button, because a user who sights along the phone cannot see the screen. */
export const LiveAngleCard = ({ angle, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const tone = angle?.isSteady ? "accent" : "wind";
  const { angle: figure, direction: slope } = angle
    ? describeSlope(angle.angleDeg)
    : { angle: NO_VALUE, direction: t("common.sensors.inclinometer.waiting") };
  const steadiness = t(`common.sensors.inclinometer.${angle?.isSteady ? "steady" : "unsteady"}`);

  return (
    <Card
      tone={tone}
      className="gap-2"
      accessibilityLabel={t("common.sensors.inclinometer.liveLabel", { figure, slope, steadiness })}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-3">
        <View style={{ transform: [{ rotate: `${-(angle?.angleDeg ?? 0)}deg` }] }}>
          <Icon icon={MoveRight} tone={tone} size={40} />
        </View>
        <Text variant="readout" tone={tone} maxFontSizeMultiplier={1}>
          {figure}
        </Text>
        <View className="flex-1 items-end">
          <Text variant="strong">{slope}</Text>
          <Text variant="label" tone={tone}>
            {steadiness}
          </Text>
        </View>
      </View>
      <Text variant="caption" tone="muted">
        {t("common.sensors.inclinometer.hint")}
      </Text>
    </Card>
  );
};
