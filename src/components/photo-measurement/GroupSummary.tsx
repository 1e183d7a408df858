import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findGroupCentre, measureGroup } from "../../analytics";
import { useDisplayUnits } from "../../hooks";
import { describeImpactPosition } from "../../services/reports";
import {
  formatQuantity,
  formatTargetAngle,
  formatTargetLength,
  joinSummary,
  NO_VALUE,
  type Quantity,
} from "../../units";
import type { Impact, Rifle } from "../../validation";
import { formatAimClicks } from "../impact-canvas/formatAimClicks";
import { Text } from "../text/Text";

type LineProps = { label: string; value: string; variant?: "strong" | "strongCaption" };

const SummaryLine = ({ label, value, variant = "strong" }: LineProps): ReactElement => (
  <View accessible aria-label={`${label} ${value}`} className="flex-row items-center gap-2">
    <Text variant="label" tone="muted">
      {label}
    </Text>
    <Text variant={variant} className="flex-1 text-right">
      {value}
    </Text>
  </View>
);

type Props = Partial<Pick<Rifle, "clickValue">> & {
  impacts: readonly Impact[];
  distance: Quantity | undefined;
};

/** The figures of `GroupReadouts` and `AimCorrection` in three lines of text. */
export const GroupSummary = ({ impacts, distance, clickValue }: Props): ReactElement => {
  const { t } = useTranslation();
  const unit = useDisplayUnits().length;
  const { groupSizeMm } = measureGroup(impacts);
  const centre = findGroupCentre(impacts);
  const clicks = centre && distance && clickValue && formatAimClicks(centre, distance, clickValue);
  const sizeText = joinSummary([
    formatQuantity({ text: formatTargetLength(groupSizeMm, unit), unit }),
    distance &&
      formatQuantity({ text: formatTargetAngle(groupSizeMm, distance, "MOA"), unit: "MOA" }),
  ]);

  return (
    <>
      <SummaryLine
        label={t("loadDevelopment.figures.groupSize")}
        value={groupSizeMm === undefined ? NO_VALUE : sizeText}
      />
      <SummaryLine
        label={t("loadDevelopment.figures.centre")}
        value={describeImpactPosition(centre, unit)}
        variant="strongCaption"
      />
      {clicks && (
        <SummaryLine
          label={t("photoMeasurement.correction.shortTitle")}
          value={joinSummary(Object.values(clicks).filter((text) => text !== "0")) || "0"}
        />
      )}
    </>
  );
};
