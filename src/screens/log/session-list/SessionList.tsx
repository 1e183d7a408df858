import FileDown from "lucide-react-native/icons/file-down";
import FunnelX from "lucide-react-native/icons/funnel-x";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { sumRounds } from "../../../analytics";
import { EmptyList, FieldRow, MonthList, SessionRow, SessionTotals } from "../../../components";
import { useAppNavigation, useRecord, useRecords, useSessions } from "../../../hooks";
import { i18n } from "../../../i18n";
import type { SessionFilter } from "../../../types";
import type { ShootingSession } from "../../../validation";
import { useAddedRecordId } from "../useAddedRecordId";
import { SessionFileButtons } from "./SessionFileButtons";
import { SessionFilterField, type SetSessionFilter } from "./SessionFilterField";

const renderSession = (session: ShootingSession): ReactElement => <SessionRow session={session} />;

const describeMonth = (sessions: ShootingSession[]): string =>
  i18n.t("log.roundCount", { count: sumRounds(sessions) });

type Props = { filter: SessionFilter; setFilter: SetSessionFilter };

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
    <>
      <FieldRow>
        <SessionFilterField name="rifleId" value={rifleId} setFilter={setFilter} />
        <SessionFilterField name="venueId" value={venueId} setFilter={setFilter} />
      </FieldRow>
      {sessions.length === 0 ? (
        <EmptyList
          icon={FunnelX}
          title={t("log.sessions.noMatch.title")}
          message={t("log.sessions.noMatch.message")}
          action={{
            variant: "secondary",
            label: t("log.sessions.noMatch.action"),
            onPress: () => setFilter({}),
          }}
        />
      ) : (
        <MonthList
          records={sessions}
          describeMonth={describeMonth}
          renderRecord={renderSession}
          resetKey={`${rifleId}/${venueId}`}
          revealedId={addedId}
          header={
            <View className="gap-3">
              {(rifleId ?? venueId) !== undefined && <SessionTotals sessions={sessions} />}
              <SessionFileButtons sessions={sessions} />
            </View>
          }
        />
      )}
    </>
  );
};
