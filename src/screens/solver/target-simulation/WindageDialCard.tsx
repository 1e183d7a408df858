import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Readout, RulerDial, Text } from "../../../components";
import { i18n } from "../../../i18n";
import { formatTrimmedDecimal, getCorrectionDirection, joinSummary } from "../../../units";
import type { Rifle } from "../../../validation";
import type { SharedState } from "./useSharedState";

/** The travel of the dial past the position that cancels the drift. */
const EXTRA_CLICK_COUNT = 100;

const formatDialPosition = (clickCount: number): string => {
  if (clickCount === 0) return "0";
  const direction = getCorrectionDirection("windage", clickCount);
  return `${i18n.t(`solver.directionInitials.${direction}`)} ${Math.abs(clickCount)}`;
};

const formatTickLabel = (clickCount: number): string =>
  formatDialPosition(clickCount).replace(" ", "");

type Props = {
  dial: SharedState<number>;
  clickValue: Rifle["clickValue"];
  requiredClickCount: number;
};

export const WindageDialCard = ({ dial, clickValue, requiredClickCount }: Props): ReactElement => {
  const { t } = useTranslation();
  const label = t("tools.target.dial");
  const count = Math.abs(dial.value);
  const maximum = Math.abs(requiredClickCount) + EXTRA_CLICK_COUNT;
  const position = formatDialPosition(dial.value);
  const clickUnit = t("tools.clickUnit", { count });
  const angle = `${formatTrimmedDecimal(count * Number(clickValue.text), 3)} ${clickValue.unit}`;

  return (
    <Card className="gap-1 pt-1">
      <View className="flex-row items-center justify-between" aria-hidden>
        <View>
          <Text variant="label" tone="muted">
            {label}
          </Text>
          <Text variant="caption" tone="muted">
            {angle}
          </Text>
        </View>
        <Readout tone="wind" value={position} unit={clickUnit} />
      </View>
      <RulerDial
        accessibilityLabel={label}
        valueText={joinSummary([`${position} ${clickUnit}`, angle])}
        value={dial.value}
        sharedValue={dial.sharedValue}
        onChange={dial.reportValue}
        minimum={-maximum}
        maximum={maximum}
        step={1}
        formatLabel={formatTickLabel}
        decrementButton={{ icon: ChevronLeft, accessibilityLabel: t("tools.target.clickLeft") }}
        incrementButton={{ icon: ChevronRight, accessibilityLabel: t("tools.target.clickRight") }}
        tone="wind"
        gestureTestId="windage-dial"
      />
    </Card>
  );
};
