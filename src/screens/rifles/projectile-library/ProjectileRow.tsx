import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Card, Text } from "../../../components";
import { useDisplayUnits, useIsCompactLayout } from "../../../hooks";
import { LIBRARY_YEAR, type Projectile } from "../../../services/projectile-library";
import { bindSummaryParts, formatQuantity, joinSummary } from "../../../units";
import { createAdvertisedVelocity } from "../createAdvertisedVelocity";

type Props = { projectile: Projectile; onSelect: (projectileId: string) => void };

const removeLeadingZero = (text: string): string => text.replace(/^0\./, ".");

export const ProjectileRow = ({ projectile, onSelect }: Props): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const advertised = createAdvertisedVelocity(projectile, useDisplayUnits().velocity);
  const { id, maker, productLine, cartridge, dragModel, sourceYear } = projectile;

  const title = `${maker} ${productLine}`;
  const bc = removeLeadingZero(projectile.bc);
  const detail = joinSummary([
    formatQuantity({ text: projectile.weightGr, unit: "gr" }),
    cartridge ?? formatQuantity({ text: removeLeadingZero(projectile.diameterIn), unit: "in" }),
    advertised && formatQuantity(advertised.velocity),
    projectile.productNumber,
    sourceYear < LIBRARY_YEAR && t("projectiles.oldFigure", { year: sourceYear }),
  ]);

  return (
    <Card
      variant="hairline"
      className="min-h-16 flex-row items-center gap-3"
      accessibilityLabel={[title, detail, t("projectiles.bcLabel", { dragModel, bc })].join(", ")}
      onPress={() => onSelect(id)}
    >
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {bindSummaryParts(detail)}
        </Text>
      </View>
      <View className={isCompact ? "items-end" : "flex-row items-center gap-2"}>
        <Text variant="value" tone="accent">
          {bc}
        </Text>
        <Badge label={dragModel} />
      </View>
    </Card>
  );
};
