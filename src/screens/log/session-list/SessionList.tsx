import FunnelX from "lucide-react-native/icons/funnel-x";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { sumRounds } from "../../../analytics";
import { FieldRow, SelectField } from "../../../components";
import { EmptyList } from "../../../components/log/EmptyList";
import { MonthList } from "../../../components/log/MonthList";
import { SessionRow } from "../../../components/log/SessionRow";
import { useRecord, useRecords } from "../../../hooks";
import { useSessions } from "../../../hooks/useLogRecords";
import { useNameOptions } from "../../../hooks/useNameOptions";
import { i18n } from "../../../i18n";
import type { SessionFilter } from "../../../types";
import type { ShootingSession } from "../../../validation";

const renderSession = (session: ShootingSession): ReactElement => <SessionRow session={session} />;

const describeMonth = (sessions: ShootingSession[]): string =>
  i18n.t("log.roundCount", { count: sumRounds(sessions) });

type Props = { filter: SessionFilter; onFilterChange: (filter: SessionFilter) => void };

export const SessionList = ({ filter, onFilterChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const rifleOptions = useNameOptions("rifles", t("log.sessions.allRifles"));
  const venueOptions = useNameOptions("venues", t("log.sessions.allVenues"));
  // A filter on a deleted record no longer applies.
  const rifleId = useRecord("rifles", filter.rifleId)?.id;
  const venueId = useRecord("venues", filter.venueId)?.id;
  const sessions = useSessions({ rifleId, venueId });
  const isLogEmpty = useRecords("shootingSessions").size === 0;

  if (isLogEmpty) {
    return (
      <EmptyList
        icon={NotebookPen}
        title={t("log.sessions.empty.title")}
        message={t("log.sessions.empty.message")}
      />
    );
  }

  return (
    <>
      <FieldRow>
        <SelectField
          label={t("log.sessions.rifleFilter")}
          isLabelHidden
          options={rifleOptions}
          value={rifleId ?? ""}
          onChange={(id) => onFilterChange({ rifleId: id || undefined, venueId })}
        />
        <SelectField
          label={t("log.sessions.venueFilter")}
          isLabelHidden
          options={venueOptions}
          value={venueId ?? ""}
          onChange={(id) => onFilterChange({ rifleId, venueId: id || undefined })}
        />
      </FieldRow>
      {sessions.length === 0 ? (
        <EmptyList
          icon={FunnelX}
          title={t("log.sessions.noMatch.title")}
          message={t("log.sessions.noMatch.message")}
          action={{
            variant: "secondary",
            label: t("log.sessions.noMatch.action"),
            onPress: () => onFilterChange({}),
          }}
        />
      ) : (
        <MonthList
          records={sessions}
          describeMonth={describeMonth}
          renderRecord={renderSession}
          scrollResetKey={`${rifleId}/${venueId}`}
        />
      )}
    </>
  );
};
