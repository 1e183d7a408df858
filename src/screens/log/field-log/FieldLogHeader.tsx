import FileText from "lucide-react-native/icons/file-text";
import Funnel from "lucide-react-native/icons/funnel";
import FunnelX from "lucide-react-native/icons/funnel-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconButton, Notice } from "../../../components";
import { FilterSheet } from "./FilterSheet";
import { SeasonCard } from "./SeasonCard";
import { SeasonReportSheet } from "./SeasonReportSheet";
import type { FieldLog, FieldLogQuery } from "./useFieldLog";

const CLEARED_FILTER = { species: undefined, venueId: undefined, outcome: undefined };

type Props = { fieldLog: FieldLog; onChange: (changes: FieldLogQuery) => void };

export const FieldLogHeader = ({ fieldLog, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"filter" | "report">();
  const hasEntries = fieldLog.entries.length > 0;
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <View className="gap-3">
      <SeasonCard fieldLog={fieldLog} onChange={onChange} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          variant="subtle"
          icon={Funnel}
          label={t("log.fieldLog.filters.title")}
          onPress={() => setOpenSheet("filter")}
        />
        {Object.values(fieldLog.filter).some(Boolean) && (
          <IconButton
            icon={FunnelX}
            tone="wind"
            accessibilityLabel={t("log.sessions.noMatch.action")}
            onPress={() => onChange(CLEARED_FILTER)}
          />
        )}
        <Button
          className="grow"
          variant="subtle"
          icon={FileText}
          label={t("log.report.open")}
          isDisabled={!hasEntries}
          onPress={() => setOpenSheet("report")}
        />
      </View>
      {!hasEntries && <Notice message={t("log.fieldLog.noMatch")} />}
      {openSheet === "filter" && (
        <FilterSheet fieldLog={fieldLog} onChange={onChange} onClose={closeSheet} />
      )}
      {openSheet === "report" && <SeasonReportSheet selection={fieldLog} onClose={closeSheet} />}
    </View>
  );
};
