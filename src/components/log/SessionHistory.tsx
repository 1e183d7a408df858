import List from "lucide-react-native/icons/list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation, useSessions } from "../../hooks";
import type { SessionFilter } from "../../types";
import { Button } from "../button/Button";
import { SectionHeader } from "../section-header/SectionHeader";
import { Text } from "../text/Text";
import { SessionRow } from "./SessionRow";
import { SessionTotals } from "./SessionTotals";

const LATEST_SESSION_COUNT = 3;

type Props = { filter: SessionFilter; emptyMessage: string };

/** The totals, the best group and the latest sessions of a rifle or a venue. */
export const SessionHistory = ({ filter, emptyMessage }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sessions = useSessions(filter);

  return (
    <>
      <SectionHeader title={t("log.history.title")} />
      {sessions.length === 0 ? (
        <Text tone="muted">{emptyMessage}</Text>
      ) : (
        <SessionTotals sessions={sessions} />
      )}
      {sessions.slice(0, LATEST_SESSION_COUNT).map((session) => (
        <SessionRow key={session.id} session={session} historyFilter={filter} />
      ))}
      {sessions.length > LATEST_SESSION_COUNT && (
        <Button
          variant="subtle"
          icon={List}
          label={t("log.history.showAll", { total: sessions.length })}
          onPress={() => navigation.navigate("SessionList", filter)}
        />
      )}
    </>
  );
};
