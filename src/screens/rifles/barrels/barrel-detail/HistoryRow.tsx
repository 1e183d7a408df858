import BrushCleaning from "lucide-react-native/icons/brush-cleaning";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BarrelHistory, CleaningInterval } from "../../../../analytics";
import { Icon, ListRow } from "../../../../components";
import { useAppNavigation } from "../../../../hooks";
import { describeCleaning, describeServicePeriod } from "../describeBarrel";

/** A cleaning of the shown barrel, or an earlier barrel. */
export type HistoryItem = CleaningInterval | BarrelHistory;

export const HistoryRow = ({ item }: { item: HistoryItem }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return "cleaning" in item ? (
    <ListRow
      variant="hairline"
      leading={<Icon icon={BrushCleaning} />}
      title={describeCleaning(item.cleaning)}
      subtitle={t("barrels.afterRounds", { count: item.roundCount })}
      detail={item.cleaning.notes}
      onPress={() => navigation.navigate("CleaningEditor", { cleaningId: item.cleaning.id })}
    />
  ) : (
    <ListRow
      variant="hairline"
      leading={<Icon icon={Wrench} />}
      title={t("barrels.name", { number: item.ordinal })}
      subtitle={t("barrels.replacedAfterRounds", { count: item.roundCount })}
      detail={describeServicePeriod(item)}
      onPress={() =>
        navigation.push("BarrelDetail", { rifleId: item.barrel.rifleId, barrelId: item.barrel.id })
      }
    />
  );
};
