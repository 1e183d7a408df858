import Binoculars from "lucide-react-native/icons/binoculars";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyList, MonthList } from "../../../components";
import { useFieldEntries } from "../../../hooks";
import type { FieldEntry } from "../../../validation";
import { describeOutcomes } from "./describeOutcomes";
import { FieldEntryRow } from "./FieldEntryRow";

const renderEntry = (entry: FieldEntry): ReactElement => <FieldEntryRow entry={entry} />;

export const FieldEntryList = (): ReactElement => {
  const { t } = useTranslation();
  const entries = useFieldEntries();

  return entries.length === 0 ? (
    <EmptyList
      icon={Binoculars}
      title={t("log.fieldLog.empty.title")}
      message={t("log.fieldLog.empty.message")}
    />
  ) : (
    <MonthList records={entries} describeMonth={describeOutcomes} renderRecord={renderEntry} />
  );
};
