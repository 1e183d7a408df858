import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeDistances, SectionHeader, Text } from "../../../components";
import { addDefaultTime, type ParsedSession } from "../../../services/spreadsheet";
import { bindSummaryParts, formatDay, joinSummary } from "../../../units";
import { PagedList } from "./PagedList";

type Props = { sessions: ParsedSession[] };

export const ParsedSessionList = ({ sessions }: Props): ReactElement => {
  const { t } = useTranslation();

  const renderSession = (session: ParsedSession): ReactElement => {
    const summary = joinSummary([
      session.rifle,
      session.venue,
      session.ammunition,
      session.details && describeDistances(session.details),
    ]);
    return (
      <View accessible className="border-b border-border/50 py-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong">{formatDay(addDefaultTime(session.date))}</Text>
          <Text tone="accent">{t("log.roundCount", { count: session.roundCount })}</Text>
        </View>
        {summary !== "" && <Text variant="caption">{bindSummaryParts(summary)}</Text>}
        {session.notes !== "" && (
          <Text variant="caption" tone="muted" numberOfLines={4}>
            {session.notes}
          </Text>
        )}
      </View>
    );
  };

  return (
    <View>
      <SectionHeader
        title={t("log.sessionImport.sessions")}
        detail={t("log.number", { value: sessions.length })}
      />
      <PagedList items={sessions} initialCount={5} renderItem={renderSession} />
    </View>
  );
};
