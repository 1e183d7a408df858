import ListOrdered from "lucide-react-native/icons/list-ordered";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  EmptyList,
  PrimaryAction,
  RecyclingList,
  Screen,
  SearchField,
  StageRow,
  Text,
} from "../../../../components";
import { useAppNavigation, useRecords, useStages } from "../../../../hooks";
import type { ScreenProps } from "../../../../types";
import { normaliseSearchText, type Stage } from "../../../../validation";

/** A shorter list fits the screen. */
const MINIMUM_SEARCHABLE_STAGE_COUNT = 7;

const StageList = ({ stages }: { stages: Stage[] }): ReactElement => {
  const { t } = useTranslation();
  const venues = useRecords("venues");
  const [query, setQuery] = useState("");
  const items = stages
    .map((stage) => ({ stage, venueName: stage.venueId && venues.get(stage.venueId)?.name }))
    .filter(({ stage, venueName = "" }) =>
      normaliseSearchText(`${stage.name} ${venueName}`).includes(normaliseSearchText(query)),
    );

  return (
    <>
      {(stages.length >= MINIMUM_SEARCHABLE_STAGE_COUNT || query !== "") && (
        <SearchField label={t("solver.stages.list.search")} value={query} onChange={setQuery} />
      )}
      {items.length === 0 && <Text tone="muted">{t("solver.stages.list.noMatch")}</Text>}
      <RecyclingList
        data={items}
        keyExtractor={({ stage }) => stage.id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <StageRow {...item} />
          </View>
        )}
      />
    </>
  );
};

export const StageListScreen = ({ route }: ScreenProps<"StageList">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const venueId = route.params?.venueId;
  const stages = useStages(venueId);

  return (
    <Screen
      title={t("solver.stages.title")}
      helpArticleId="stageList"
      isScrollable={false}
      footer={
        <PrimaryAction
          icon={Plus}
          label={t("solver.stages.add")}
          onPress={() => navigation.navigate("StageEditor", { venueId })}
        />
      }
    >
      {stages.length > 0 ? (
        <StageList stages={stages} />
      ) : (
        <EmptyList
          icon={ListOrdered}
          title={t("solver.stages.empty.title")}
          message={t("solver.stages.empty.message")}
        />
      )}
    </Screen>
  );
};
