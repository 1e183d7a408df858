import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { listRifleLoads, sortByName } from "../../../analytics";
import { Badge, ListRow, NoProfileView, PrimaryAction, Screen } from "../../../components";
import { useAppNavigation, useRecords, useSelectedProfile } from "../../../hooks";
import { formatQuantity, joinSummary } from "../../../units";

export const RifleListScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rifles = sortByName(useRecords("rifles").values());
  const loads = useRecords("loads");
  const selectedRifleId = useSelectedProfile()?.rifle.id;

  return (
    <Screen
      title={t("rifles.listTitle")}
      helpArticleId="rifleList"
      footer={
        rifles.length > 0 && (
          <PrimaryAction
            icon={Plus}
            label={t("rifles.addRifle")}
            onPress={() => navigation.navigate("RifleEditor")}
          />
        )
      }
    >
      {rifles.length === 0 && <NoProfileView />}
      {rifles.map((rifle) => (
        <ListRow
          key={rifle.id}
          title={rifle.name}
          detail={joinSummary([
            t("rifles.loadCount", { count: listRifleLoads(loads.values(), rifle.id).length }),
            t("rifles.clickSummary", { clickValue: formatQuantity(rifle.clickValue) }),
          ])}
          badge={rifle.id === selectedRifleId && <Badge tone="accent" label={t("rifles.inUse")} />}
          onPress={() => navigation.navigate("RifleDetail", { rifleId: rifle.id })}
        />
      ))}
    </Screen>
  );
};
