import Gauge from "lucide-react-native/icons/gauge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { measureString } from "../../../analytics";
import { formatStringConditions, formatStringVelocity } from "../../../components";
import { useAppNavigation, useDisplayUnits } from "../../../hooks";
import { formatQuantity, joinSummary } from "../../../units";
import type { VelocityString } from "../../../validation";
import { HistoryRow } from "./HistoryRow";

type Props = { velocityString: VelocityString };

/** Its result is the mean velocity. */
export const StringHistoryRow = ({ velocityString }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unit = useDisplayUnits().velocity;
  const { readingCount, meanMps } = measureString(velocityString);

  return (
    <HistoryRow
      icon={Gauge}
      title={t("velocityStrings.title")}
      detail={joinSummary([
        formatStringConditions(velocityString),
        t("rifles.recipe.history.shotCount", { total: readingCount }),
      ])}
      result={formatQuantity({ text: formatStringVelocity(meanMps, unit), unit })}
      onPress={() => navigation.navigate("VelocityString", { stringId: velocityString.id })}
    />
  );
};
