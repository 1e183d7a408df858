import FlaskConical from "lucide-react-native/icons/flask-conical";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { sortLoadTests } from "../../../analytics";
import {
  EmptyView,
  PrimaryAction,
  RecyclingList,
  Screen,
  SegmentedControl,
} from "../../../components";
import { useAppNavigation, useRecords } from "../../../hooks";
import type { LoadTest } from "../../../validation";
import { StringList } from "../velocity-strings/string-list/StringList";
import { StringListActions } from "../velocity-strings/string-list/StringListActions";
import { LoadTestRow } from "./LoadTestRow";

const SECTIONS = ["tests", "strings"] as const;

const renderRow = ({ item }: { item: LoadTest }): ReactElement => <LoadTestRow testId={item.id} />;

export const LoadTestListScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("tests");
  const tests = sortLoadTests(useRecords("loadTests").values());
  const isEmpty = tests.length === 0;
  const newTestAction = {
    icon: Plus,
    label: t("loadDevelopment.list.newTest"),
    onPress: () => navigation.navigate("LoadTestPlanner"),
  };
  const sectionControl = (
    <SegmentedControl
      accessibilityLabel={t("loadDevelopment.title")}
      options={SECTIONS.map((value) => ({ value, label: t(`velocityStrings.sections.${value}`) }))}
      value={section}
      onChange={setSection}
    />
  );

  if (section === "strings") {
    return (
      <Screen
        title={t("loadDevelopment.title")}
        helpArticleId="velocityStringList"
        isScrollable={false}
        footer={<StringListActions />}
      >
        {sectionControl}
        <StringList />
      </Screen>
    );
  }

  return (
    <Screen
      title={t("loadDevelopment.title")}
      helpArticleId="loadTestList"
      isScrollable={isEmpty}
      footer={!isEmpty && <PrimaryAction {...newTestAction} />}
    >
      {sectionControl}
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
