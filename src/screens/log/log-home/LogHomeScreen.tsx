import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PrimaryAction, Screen, SegmentedControl } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import type { ScreenProps, SessionFilter } from "../../../types";
import { FieldEntryList } from "../field-log/FieldEntryList";
import { OutcomeButtons } from "../field-log/OutcomeButtons";
import type { FieldLogQuery } from "../field-log/useFieldLog";
import { AddSessionButton } from "../session-list/AddSessionButton";
import { ScoreStringButton } from "../session-list/ScoreStringButton";
import { SessionList } from "../session-list/SessionList";
import { VenueList } from "./VenueList";

const SECTIONS = ["sessions", "fieldLog", "venues"] as const;

export const LogHomeScreen = ({ route }: ScreenProps<"LogHome">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const section = route.params?.section ?? "sessions";
  const [filter, setFilter] = useState<SessionFilter>({});
  const [query, setQuery] = useState<FieldLogQuery>({});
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
        options={SECTIONS.map((value) => ({ value, label: t(`log.sections.${value}`) }))}
        value={section}
        onChange={(newSection) => navigation.setParams({ section: newSection })}
      />
      {section === "sessions" && <SessionList filter={filter} setFilter={setFilter} />}
      {section === "fieldLog" && <FieldEntryList query={query} setQuery={setQuery} />}
      {section === "venues" && <VenueList />}
    </Screen>
  );
};
