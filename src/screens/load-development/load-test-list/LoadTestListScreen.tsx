import FlaskConical from "lucide-react-native/icons/flask-conical";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { sortLoadTests } from "../../../analytics";
import { EmptyView, PrimaryAction, RecyclingList, Screen } from "../../../components";
import { useAppNavigation, useRecords } from "../../../hooks";
import type { LoadTest } from "../../../validation";
import { LoadTestRow } from "./LoadTestRow";

const renderRow = ({ item }: { item: LoadTest }): ReactElement => <LoadTestRow testId={item.id} />;

export const LoadTestListScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tests = sortLoadTests(useRecords("loadTests").values());
  const isEmpty = tests.length === 0;
  const newTestAction = {
    icon: Plus,
    label: t("loadDevelopment.list.newTest"),
    onPress: () => navigation.navigate("LoadTestPlanner"),
  };

  return (
    <Screen
      title={t("loadDevelopment.title")}
      helpArticleId="loadTestList"
      isScrollable={isEmpty}
      footer={!isEmpty && <PrimaryAction {...newTestAction} />}
    >
      {isEmpty ? (
        <EmptyView
          icon={FlaskConical}
          title={t("loadDevelopment.list.emptyTitle")}
          message={t("loadDevelopment.list.emptyMessage")}
          action={newTestAction}
        />
      ) : (
        <RecyclingList data={tests} renderItem={renderRow} />
      )}
    </Screen>
  );
};
