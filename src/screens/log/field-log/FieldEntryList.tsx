import Binoculars from "lucide-react-native/icons/binoculars";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getSeasonYear } from "../../../analytics";
import { EmptyList, MonthList } from "../../../components";
import { describeOutcomes } from "../../../services/reports/log";
import type { FieldEntry } from "../../../validation";
import { useAddedRecordId } from "../useAddedRecordId";
import { FieldEntryRow } from "./FieldEntryRow";
import { FieldLogHeader } from "./FieldLogHeader";
import { type FieldLogQuery, useFieldLog } from "./useFieldLog";

const renderEntry = (entry: FieldEntry): ReactElement => <FieldEntryRow entry={entry} />;

type Props = { query: FieldLogQuery; setQuery: (query: FieldLogQuery) => void };

export const FieldEntryList = ({ query, setQuery }: Props): ReactElement => {
  const { t } = useTranslation();
  const fieldLog = useFieldLog(query);
  const { entries, season, seasonYears } = fieldLog;
  const addedId = useAddedRecordId("fieldEntries", (entry) => {
    if (!entries.includes(entry)) setQuery({ seasonYear: getSeasonYear(entry, season.startMonth) });
  });

  return seasonYears.length === 0 ? (
    <EmptyList
      icon={Binoculars}
      title={t("log.fieldLog.empty.title")}
      message={t("log.fieldLog.empty.message")}
    />
  ) : (
    <MonthList
      records={entries}
      describeMonth={describeOutcomes}
      renderRecord={renderEntry}
      revealedId={addedId}
      header={
        <FieldLogHeader
          fieldLog={fieldLog}
          onChange={(changes) => setQuery({ ...query, ...changes })}
        />
      }
    />
  );
};
