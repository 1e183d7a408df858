import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { measureString } from "../../../../analytics";
import {
  formatStringConditions,
  formatStringVelocity,
  ListRow,
  Text,
} from "../../../../components";
import { useAppNavigation, useDisplayUnits, useRecord } from "../../../../hooks";
import { formatQuantity, formatVelocityFigure, joinSummary } from "../../../../units";
import type { VelocityString } from "../../../../validation";

type Props = { velocityString: VelocityString };

export const StringRow = ({ velocityString }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { velocity: unit } = useDisplayUnits();
  const load = useRecord("loads", velocityString.loadId);
  const rifle = useRecord("rifles", load?.rifleId);
  if (!load || !rifle) return null;

  const { readingCount, meanMps, standardDeviationMps, extremeSpreadMps } =
    measureString(velocityString);
  const mean = formatQuantity({ text: formatStringVelocity(meanMps, unit), unit });
  const subtitle = t("velocityStrings.list.figures", {
    total: readingCount,
    deviation: formatVelocityFigure(standardDeviationMps.value, unit, 1),
    spread: formatStringVelocity(extremeSpreadMps, unit),
  });
  const detail = joinSummary([rifle.name, formatStringConditions(velocityString)]);

  return (
    <View className="pb-3">
      <ListRow
        title={load.name}
        subtitle={subtitle}
        detail={detail}
        badge={
          <Text variant="strong" tone="accent">
            {mean}
          </Text>
        }
        accessibilityLabel={[load.name, mean, subtitle, detail].join(", ")}
        onPress={() => navigation.navigate("VelocityString", { stringId: velocityString.id })}
      />
    </View>
  );
};
