import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { findOutingVenueId } from "../../../analytics";
import { DeletedRecordScreen } from "../../../components";
import { useRecord, useRecords } from "../../../hooks";
import type { ScreenProps } from "../../../types";
import { FieldEntryEditor } from "./FieldEntryEditor";
import { useShotDefaults } from "./useShotDefaults";

export const FieldEntryEditorScreen = ({
  route: { params },
}: ScreenProps<"FieldEntryEditor">): ReactElement => {
  const { t } = useTranslation();
  const entry = useRecord("fieldEntries", params.entryId);
  const entries = useRecords("fieldEntries");
  const [outingVenueId] = useState(() => findOutingVenueId(entries.values(), new Date()));
  const venueId = useRecord("venues", params.outcome && params.venueId)?.id ?? outingVenueId;
  const shotDefaults = useShotDefaults();

  if (params.outcome) {
    const { outcome, species } = params;
    return <FieldEntryEditor entry={{ outcome, species, venueId, ...shotDefaults[outcome] }} />;
  }
  return entry ? (
    <FieldEntryEditor entry={entry} />
  ) : (
    <DeletedRecordScreen title={t("log.fieldEntryEditor.edit")} helpArticleId="fieldEntryEditor" />
  );
};
