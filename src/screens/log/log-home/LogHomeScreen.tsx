import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PrimaryAction, Screen, SegmentedControl } from "../../../components";
import { useAppNavigation, usePreference, useWriteOperation } from "../../../hooks";
import type { SessionFilter } from "../../../types";
import { LOG_SECTIONS } from "../../../validation";
import { FieldEntryList } from "../field-log/FieldEntryList";
import { OutcomeButtons } from "../field-log/OutcomeButtons";
import type { FieldLogQuery } from "../field-log/useFieldLog";
import { AddSessionButton } from "../session-list/AddSessionButton";
import { ScoreStringButton } from "../session-list/ScoreStringButton";
import { SessionList } from "../session-list/SessionList";
import { VenueList } from "./VenueList";

export const LogHomeScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runWrite = useWriteOperation();
  // It is also state, so that each list opens while the store is full.
  const [section, setSection] = useState(usePreference("logSection") ?? "sessions");
  const [filter, setFilter] = useState<SessionFilter>({});
  const [query, setQuery] = useState<FieldLogQuery>({});
  const changeSection = (logSection: typeof section): void => {
    setSection(logSection);
    runWrite((database) => database.updatePreferences({ logSection }));
  };

  const footers = {
    sessions: (
      <>
        <ScoreStringButton filter={filter} />
        <AddSessionButton filter={filter} />
      </>
    ),
    fieldLog: <OutcomeButtons filter={query} />,
    venues: (
      <PrimaryAction
        icon={Plus}
        label={t("log.venues.add")}
        onPress={() => navigation.navigate("VenueEditor")}
      />
    ),
  };

  return (
    <Screen
      title={t("log.title")}
      helpArticleId={section}
      isScrollable={false}
      footer={footers[section]}
    >
      <SegmentedControl
        accessibilityLabel={t("log.title")}
        options={LOG_SECTIONS.map((value) => ({ value, label: t(`log.sections.${value}`) }))}
        value={section}
        onChange={changeSection}
      />
      {section === "sessions" && <SessionList filter={filter} setFilter={setFilter} />}
      {section === "fieldLog" && <FieldEntryList query={query} setQuery={setQuery} />}
      {section === "venues" && <VenueList />}
    </Screen>
  );
};
