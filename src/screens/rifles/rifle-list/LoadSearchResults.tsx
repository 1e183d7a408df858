import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { searchLoads } from "../../../analytics";
import { ListRow, MessageCard, SectionHeader } from "../../../components";
import { useAppNavigation, useRecords } from "../../../hooks";
import { describeCharge } from "../../../services/reports/rifles";
import { formatQuantity, joinSummary } from "../../../units";

type Props = { query: string };

export const LoadSearchResults = ({ query }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rifles = useRecords("rifles");
  const loads = searchLoads(query, useRecords("loads").values(), rifles);

  if (loads.length === 0) {
    return (
      <MessageCard
        icon={SearchX}
        title={t("rifles.recipe.search.noMatchTitle")}
        message={t("rifles.recipe.search.noMatchMessage")}
      />
    );
  }

  return (
    <View>
      <SectionHeader
        title={t("rifles.loads")}
        detail={t("rifles.loadCount", { count: loads.length })}
      />
      {loads.map((load) => (
        <ListRow
          key={load.id}
          variant="hairline"
          title={load.name}
          subtitle={rifles.get(load.rifleId)?.name}
          detail={joinSummary([describeCharge(load.recipe), formatQuantity(load.muzzleVelocity)])}
          onPress={() => navigation.navigate("LoadDetail", { loadId: load.id })}
        />
      ))}
    </View>
  );
};
