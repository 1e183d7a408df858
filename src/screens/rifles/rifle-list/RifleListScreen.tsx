import FileDown from "lucide-react-native/icons/file-down";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { listRifleLoads, sortByName } from "../../../analytics";
import {
  Badge,
  Button,
  ListRow,
  NoProfileView,
  PrimaryAction,
  Screen,
  SearchField,
} from "../../../components";
import { useAppNavigation, useRecords, useSelectedProfile } from "../../../hooks";
import { formatQuantity, joinSummary } from "../../../units";
import { isBlank } from "../../../validation";
import { LoadSearchResults } from "./LoadSearchResults";

const RifleRows = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rifles = sortByName(useRecords("rifles").values());
  const loads = useRecords("loads");
  const selectedRifleId = useSelectedProfile()?.rifle.id;
  if (rifles.length === 0) return <NoProfileView />;

  return (
    <>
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
      <Button
        variant="subtle"
        icon={FileDown}
        label={t("rifles.file.import.action")}
        onPress={() => navigation.navigate("RifleImport")}
      />
    </>
  );
};

export const RifleListScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasRifles = useRecords("rifles").size > 0;
  const hasLoads = useRecords("loads").size > 0;
  const [query, setQuery] = useState("");

  return (
    <Screen
      title={t("rifles.listTitle")}
      helpArticleId="rifleList"
      footer={
        hasRifles && (
          <PrimaryAction
            icon={Plus}
            label={t("rifles.addRifle")}
            onPress={() => navigation.navigate("RifleEditor")}
          />
        )
      }
    >
      {hasLoads && (
        <SearchField
          label={t("rifles.recipe.search.label")}
          placeholder={t("rifles.recipe.search.placeholder")}
          value={query}
          onChange={setQuery}
        />
      )}
      {hasLoads && !isBlank(query) ? <LoadSearchResults query={query} /> : <RifleRows />}
    </Screen>
  );
};
