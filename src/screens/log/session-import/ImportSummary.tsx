import { extent } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getLocalDateTime, sumRounds } from "../../../analytics";
import { Card, Notice, Readout, ReadoutRow, Text } from "../../../components";
import { formatDay } from "../../../units";
import type { ImportPreview } from "./useImportPreview";

type Props = { preview: ImportPreview };

export const ImportSummary = ({ preview: { choices, plan, rowErrors } }: Props): ReactElement => {
  const { t } = useTranslation();
  const { sessions, duplicateCount } = plan;
  const [firstDay, lastDay] = extent(sessions, getLocalDateTime).map(
    (localDateTime) => localDateTime && formatDay(localDateTime),
  );

  return (
    <Card tone="accent" className="gap-2">
      <ReadoutRow>
        <Readout
          label={t("log.sessionImport.summary.newSessions")}
          tone="accent"
          value={t("log.number", { value: sessions.length })}
        />
        <Readout
          label={t("log.fields.rounds")}
          value={t("log.number", { value: sumRounds(sessions) })}
        />
        <Readout
          label={t("log.sessionImport.summary.skipped")}
          tone={rowErrors.length > 0 ? "wind" : undefined}
          value={t("log.number", { value: duplicateCount + rowErrors.length })}
        />
      </ReadoutRow>
      {firstDay !== undefined && lastDay !== undefined && (
        <Text variant="caption" tone="muted">
          {firstDay === lastDay
            ? firstDay
            : t("log.sessionImport.summary.period", { first: firstDay, last: lastDay })}
        </Text>
      )}
      {duplicateCount > 0 && (
        <Notice message={t("log.sessionImport.summary.duplicates", { count: duplicateCount })} />
      )}
      {choices.columns.rounds === undefined && (
        <Notice tone="wind" message={t("log.sessionImport.summary.noRounds")} />
      )}
    </Card>
  );
};
