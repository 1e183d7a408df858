import Gauge from "lucide-react-native/icons/gauge";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { sortLoadTests } from "../../../analytics";
import {
  ListRow,
  MessageCard,
  NoProfileView,
  RecyclingList,
  Screen,
  SectionHeader,
} from "../../../components";
import { useAppNavigation, useRecords, useServices } from "../../../hooks";
import { attemptCleanup } from "../../../services/storage";
import type { ScreenProps } from "../../../types";
import type { LoadTest } from "../../../validation";
import { LoadTestRow } from "../load-test-list/LoadTestRow";

/** Asks whether an incoming chronograph file is a velocity string or belongs to a test. */
export const ChronographDestinationScreen = ({
  route,
}: ScreenProps<"ChronographDestination">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fileSystem } = useServices();
  const { document } = route.params;
  const hasLoads = useRecords("loads").size > 0;
  const tests = sortLoadTests(useRecords("loadTests").values());
  const isImportOpen = useRef(false);

  // An opened import deletes the file itself, after reading it.
  useEffect(
    () => () => {
      if (!isImportOpen.current) attemptCleanup(() => fileSystem.deleteFile(document.temporaryUri));
    },
    [document, fileSystem],
  );

  const openImport = (test?: LoadTest): void => {
    isImportOpen.current = true;
    if (test) navigation.replace("ChronographImport", { testId: test.id, document });
    else navigation.replace("VelocityStringImport", { document });
  };

  const header = (
    <View className="gap-3 pb-3">
      <MessageCard
        icon={Gauge}
        title={t("tables.incoming.destination.question")}
        message={t("tables.incoming.destination.message", { fileName: document.fileName })}
      />
      <ListRow
        title={t("tables.incoming.destination.string")}
        detail={t("tables.incoming.destination.stringDetail")}
        onPress={() => openImport()}
      />
      {tests.length > 0 && <SectionHeader title={t("tables.incoming.destination.tests")} />}
    </View>
  );

  return (
    <Screen
      title={t("tables.incoming.destination.title")}
      helpArticleId="incomingFiles"
      isScrollable={!hasLoads}
    >
      {hasLoads ? (
        <RecyclingList
          data={tests}
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <LoadTestRow testId={item.id} onPress={() => openImport(item)} />
          )}
        />
      ) : (
        <NoProfileView noRifleMessage={t("tables.incoming.destination.noRifle")} />
      )}
    </Screen>
  );
};
