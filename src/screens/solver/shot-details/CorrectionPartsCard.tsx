import { max } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CorrectionPart } from "../../../analytics";
import { AXIS_TONES, Card, FractionBar, Readout, Text } from "../../../components";
import {
  type Correction,
  type CorrectionAxis,
  type CorrectionUnit,
  formatDirectedCorrection,
  formatQuantity,
  type Quantity,
} from "../../../units";

/** The small parts read zero at the usual single decimal place. */
const ANGLE_FRACTION_DIGITS = 2;

type RowProps = { part: CorrectionPart; valueText: string; barFraction: number };

const PartRow = ({ part, valueText, barFraction }: RowProps): ReactElement => {
  const { t } = useTranslation();
  const { name, axis, isIncluded } = part;
  const label = t(`solver.parts.${name}`);
  const tone = isIncluded ? "text" : "muted";
  const status = !isIncluded && t("solver.shotDetails.notIncluded");

  return (
    <View
      accessible
      aria-label={[`${label}: ${valueText}`, status].filter(Boolean).join(", ")}
      className="gap-1"
    >
      <View className="flex-row items-baseline gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="label" tone={tone}>
            {label}
          </Text>
          {status && (
            <Text variant="caption" tone="muted">
              {status}
            </Text>
          )}
        </View>
        <Text variant={isIncluded ? "strong" : "table"} tone={tone}>
          {valueText}
        </Text>
      </View>
      <FractionBar isThin fraction={barFraction} tone={isIncluded ? AXIS_TONES[axis] : "muted"} />
    </View>
  );
};

type Props = {
  axis: CorrectionAxis;
  distance: Quantity;
  total: Correction;
  /** `total` in turns of the turret. */
  turnsText?: string;
  parts: readonly CorrectionPart[];
  unit: CorrectionUnit;
};

export const CorrectionPartsCard = ({
  axis,
  distance,
  total,
  turnsText,
  parts,
  unit,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const tone = AXIS_TONES[axis];
  const getSizeMm = (part: CorrectionPart): number => Math.abs(part.offsetMm);
  const fullBarMm = Math.max(1, max(parts, getSizeMm) ?? 0);

  const formatValue = (offsetMm: number): string =>
    formatDirectedCorrection({ ...total, offsetMm }, axis, unit, ANGLE_FRACTION_DIGITS);

  return (
    <Card tone={tone} className="gap-2">
      <Readout
        label={t(`solver.shotDetails.axes.${axis}`)}
        tone={tone}
        value={formatValue(total.offsetMm)}
        unit={t("solver.shotDetails.atDistance", {
          unit: t(`solver.correctionUnits.${unit}`),
          distance: formatQuantity(distance),
        })}
      />
      {turnsText !== undefined && (
        <Text variant="strong" tone={tone}>
          {turnsText}
        </Text>
      )}
      {parts.map((part) => (
        <PartRow
          key={part.name}
          part={part}
          valueText={formatValue(part.offsetMm)}
          barFraction={getSizeMm(part) / fullBarMm}
        />
      ))}
    </Card>
  );
};
