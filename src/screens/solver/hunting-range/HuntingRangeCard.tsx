import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findHuntingLimit, type HuntingRange } from "../../../analytics";
import { Card, Notice, Readout, ReadoutRow, Text } from "../../../components";
import { NO_VALUE } from "../../../units";
import type { DistanceUnit } from "../../../units/unitSystem";
import { formatRangeInterval, formatRangeLimit } from "../formatRangeLimit";
import { listWarnings } from "./listWarnings";

type Props = { range: HuntingRange; distanceUnit: DistanceUnit };

export const HuntingRangeCard = ({ range, distanceUnit }: Props): ReactElement => {
  const { t } = useTranslation();
  const { pointBlankRange, minimumEnergyJ, energyLimitM, reachM } = range;
  const limit = findHuntingLimit(range);
  const energyLimitText =
    energyLimitM === undefined
      ? t("solver.huntingRange.beyond", { distance: formatRangeLimit(reachM, distanceUnit) })
      : formatRangeLimit(energyLimitM, distanceUnit);

  return (
    <Card tone="accent" className="gap-2">
      {limit && (
        <View className="border-b border-border/50 pb-2">
          <Readout
            isMain
            label={t("solver.huntingRange.limit")}
            value={formatRangeLimit(limit.distanceM, distanceUnit)}
            unit={distanceUnit}
          />
          <Text variant="caption" tone={["rise", "side"].includes(limit.cause) ? "wind" : "text"}>
            {t(`solver.huntingRange.causes.${limit.cause}`)}
          </Text>
        </View>
      )}
      <ReadoutRow>
        <Readout
          label={t("solver.huntingRange.pointBlank")}
          value={pointBlankRange ? formatRangeInterval(pointBlankRange, distanceUnit) : NO_VALUE}
          unit={pointBlankRange && distanceUnit}
        />
        <Readout
          label={t("solver.huntingRange.energyLimit")}
          value={minimumEnergyJ === undefined ? NO_VALUE : energyLimitText}
          unit={minimumEnergyJ === undefined ? undefined : distanceUnit}
        />
      </ReadoutRow>
      {listWarnings(range).map((warning) => (
        <Notice key={warning} tone="wind" message={t(`solver.huntingRange.${warning}`)} />
      ))}
    </Card>
  );
};
