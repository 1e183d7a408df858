import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import MoveVertical from "lucide-react-native/icons/move-vertical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findGroupCentre } from "../../analytics";
import { type CorrectionAxis, formatQuantity, type Quantity } from "../../units";
import type { Impact, Rifle } from "../../validation";
import { Icon } from "../icon/Icon";
import { Notice } from "../notice/Notice";
import { AXIS_TONES } from "../solver/axisTones";
import { Text } from "../text/Text";
import { formatAimClicks } from "./formatAimClicks";

const AXIS_ICONS = { elevation: MoveVertical, windage: MoveHorizontal };

/** Zero has no direction letter, so an icon names its axis. */
const AxisClicks = ({ axis, text }: { axis: CorrectionAxis; text: string }): ReactElement => (
  <View className="flex-row items-center gap-1">
    {text === "0" && <Icon icon={AXIS_ICONS[axis]} tone={AXIS_TONES[axis]} />}
    <Text variant="value" tone={AXIS_TONES[axis]}>
      {text}
    </Text>
  </View>
);

type Props = Pick<Rifle, "clickValue"> & {
  impacts: readonly Impact[];
  distance: Quantity | undefined;
};

/** The clicks that move the centre of a group onto the aim point. */
export const AimCorrection = ({ impacts, distance, clickValue }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const centre = findGroupCentre(impacts);
  if (!centre) return null;
  if (!distance) return <Notice message={t("photoMeasurement.correction.noDistance")} />;

  const { elevation, windage } = formatAimClicks(centre, distance, clickValue);
  const title = t("photoMeasurement.correction.title");
  const unit = t("photoMeasurement.correction.unit", { clickValue: formatQuantity(clickValue) });

  return (
    <View
      accessible
      aria-label={`${title}: ${elevation}, ${windage} ${unit}`}
      className="flex-row flex-wrap items-center gap-x-4 border-t border-border/50 pt-1"
    >
      <View className="grow">
        <Text variant="label" tone="muted">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {unit}
        </Text>
      </View>
      <View className="flex-row gap-4">
        <AxisClicks axis="elevation" text={elevation} />
        <AxisClicks axis="windage" text={windage} />
      </View>
    </View>
  );
};
