import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, SectionHeader, Text } from "../../components";
import { describeZero } from "../../services/reports";
import { bindSummaryParts, formatQuantity, joinSummary } from "../../units";
import { listActiveBcBands, type SharedRifle } from "../../validation";
import { RecipeRows } from "./RecipeRows";

// The content of a rifle file, as its sender and its recipient see it.

export const SharedRifleCard = ({ rifle, loads }: SharedRifle): ReactElement => {
  const { t } = useTranslation();
  const summary = joinSummary([
    t("rifles.loadCount", { count: loads.length }),
    t("rifles.clickSummary", { clickValue: formatQuantity(rifle.clickValue) }),
    rifle.sightHeight &&
      t("rifles.file.sightHeight", { height: formatQuantity(rifle.sightHeight) }),
  ]);

  return (
    <Card tone="accent">
      <Text variant="value" tone="accent">
        {rifle.name}
      </Text>
      <Text variant="caption" tone="muted">
        {bindSummaryParts(summary)}
      </Text>
    </Card>
  );
};

type LoadListProps = Pick<SharedRifle, "loads"> & {
  /** The rifle against whose tests the recipes are checked. */
  rifleId?: string;
};

export const SharedLoadList = ({ loads, rifleId }: LoadListProps): ReactElement | null => {
  const { t } = useTranslation();
  if (loads.length === 0) return null;

  const summariseLoad = (load: (typeof loads)[number]): string =>
    joinSummary([
      formatQuantity(load.weight),
      formatQuantity(load.muzzleVelocity),
      `${load.dragModel} ${listActiveBcBands(load)
        .map(({ bc }) => bc)
        .join(" / ")}`,
      describeZero(load.zero),
    ]);

  return (
    <View>
      <SectionHeader title={t("rifles.loads")} />
      {loads.map((load, index) => (
        <View key={index}>
          <Card variant="hairline">
            <Text variant="strong" tone="accent">
              {load.name}
            </Text>
            <Text variant="caption">{bindSummaryParts(summariseLoad(load))}</Text>
          </Card>
          {load.recipe && (
            <View className="pl-3">
              <RecipeRows load={{ ...load, rifleId }} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
};
