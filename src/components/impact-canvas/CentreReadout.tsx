import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findGroupCentre } from "../../analytics";
import { useDisplayUnits } from "../../hooks";
import { describeImpactPosition, formatImpactPosition } from "../../services/reports";
import type { Impact } from "../../validation";
import { Text } from "../text/Text";

type Props = { impacts: readonly Impact[] };

/** The centre of a group, with one axis on each line in the height of a `Readout`. */
export const CentreReadout = ({ impacts }: Props): ReactElement => {
  const { t } = useTranslation();
  const unit = useDisplayUnits().length;
  const centre = findGroupCentre(impacts);
  const label = t("loadDevelopment.figures.centre");

  return (
    <View accessible aria-label={`${label} ${describeImpactPosition(centre, unit)}`}>
      <View className="flex-row items-baseline gap-1.5">
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text variant="caption" tone="muted">
          {unit}
        </Text>
      </View>
      <Text variant="strongCaption" style={{ lineHeight: 14 }}>
        {formatImpactPosition(centre, unit, "\n")}
      </Text>
    </View>
  );
};
