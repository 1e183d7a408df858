import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../components";
import { formatQuantity, type Quantity } from "../../../units";

type Props = { distance: Quantity; className?: string };

export const DistanceShot = ({ distance, className }: Props): ReactElement => {
  const { t } = useTranslation();
  const label = t("loadDevelopment.fields.distance");

  return (
    <View accessible aria-label={`${label} ${formatQuantity(distance)}`} className={className}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="value">{formatQuantity(distance)}</Text>
    </View>
  );
};
