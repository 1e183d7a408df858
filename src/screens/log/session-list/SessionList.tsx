import FileDown from "lucide-react-native/icons/file-down";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { sumRounds } from "../../../analytics";
import { EmptyList, MonthList, SessionRow } from "../../../components";
import { useAppNavigation, useRecord, useRecords, useSessions } from "../../../hooks";
import { i18n } from "../../../i18n";
import type { SessionFilter } from "../../../types";
import type { ShootingSession } from "../../../validation";
import { useAddedRecordId } from "../useAddedRecordId";
import { SessionListHeader } from "./SessionListHeader";

const renderSession = (session: ShootingSession): ReactElement => <SessionRow session={session} />;

const describeMonth = (sessions: ShootingSession[]): string =>
  i18n.t("log.roundCount", { count: sumRounds(sessions) });

type Props = { filter: SessionFilter; setFilter: (filter: SessionFilter) => void };

export const SessionList = ({ filter, setFilter }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // A filter on a deleted record no longer applies.
  const rifleId = useRecord("rifles", filter.rifleId)?.id;
  const venueId = useRecord("venues", filter.venueId)?.id;
  const sessions = useSessions({ rifleId, venueId });
  const isLogEmpty = useRecords("shootingSessions").size === 0;
  const addedId = useAddedRecordId("shootingSessions", (session) => {
    if (!sessions.includes(session)) setFilter({});
  });

  if (isLogEmpty) {
    return (
      <EmptyList
        icon={NotebookPen}
        title={t("log.sessions.empty.title")}
        message={t("log.sessions.empty.message")}
        action={{
          variant: "subtle",
          icon: FileDown,
          label: t("log.sessionImport.link"),
          onPress: () => navigation.navigate("SessionImport"),
        }}
      />
    );
  }

  return (
    <MonthList
      records={sessions}
      describeMonth={describeMonth}
      renderRecord={renderSession}
      revealedId={addedId}
      header={
        <SessionListHeader
          sessions={sessions}
          filter={{ rifleId, venueId }}
          setFilter={setFilter}
        />
      }
    />
  );
};
