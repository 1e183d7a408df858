import List from "lucide-react-native/icons/list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findBestSessionGroup, getSessionGroupAngle, sumRounds } from "../../analytics";
import { useAppNavigation, useSessions } from "../../hooks";
import type { SessionFilter } from "../../types";
import { formatDay, formatQuantity, NO_VALUE } from "../../units";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { Readout, ReadoutRow } from "../readout/Readout";
import { SectionHeader } from "../section-header/SectionHeader";
import { Text } from "../text/Text";
import { SessionRow } from "./SessionRow";

const LATEST_SESSION_COUNT = 3;

type Props = { filter: SessionFilter; emptyMessage: string };

/** The totals, the best group and the latest sessions of a rifle or a venue. */
export const SessionHistory = ({ filter, emptyMessage }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sessions = useSessions(filter);
  const best = findBestSessionGroup(sessions);
  const bestAngle = best && getSessionGroupAngle(best.group, "MOA");

  return (
    <>
      <SectionHeader title={t("log.history.title")} />
      {sessions.length === 0 ? (
        <Text tone="muted">{emptyMessage}</Text>
      ) : (
        <Card className="gap-1">
          <ReadoutRow>
            <Readout
              label={t("log.fields.rounds")}
              value={t("log.number", { value: sumRounds(sessions) })}
            />
            <Readout
              label={t("log.sections.sessions")}
              value={t("log.number", { value: sessions.length })}
            />
            <Readout
              label={t("log.fields.bestGroup")}
              tone="accent"
              value={bestAngle?.text ?? NO_VALUE}
              unit={bestAngle?.unit}
            />
          </ReadoutRow>
          {best && (
            <Text variant="caption" tone="muted">
              {t("log.history.bestGroup", {
                size: formatQuantity(best.group.size),
                shotCount: best.group.shotCount,
                distance: formatQuantity(best.group.distance),
                day: formatDay(best.session.date),
              })}
            </Text>
          )}
        </Card>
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
