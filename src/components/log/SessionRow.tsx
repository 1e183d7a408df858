import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findBestSessionGroup, getLocalDateTime, getSessionGroupAngle } from "../../analytics";
import { useAppNavigation, useRecord } from "../../hooks";
import type { SessionFilter } from "../../types";
import { formatDay, formatQuantity, joinSummary } from "../../units";
import type { ShootingSession } from "../../validation";
import { ListRow } from "../list-row/ListRow";
import { Text } from "../text/Text";
import { DayBlock } from "./DayBlock";
import { describeDistances } from "./describeDistances";

const MAXIMUM_LISTED_DISTANCE_COUNT = 3;

type Props = {
  session: ShootingSession;
  /** For a row in the history of a rifle or venue: it omits that name and shows the whole date. */
  historyFilter?: SessionFilter;
};

export const SessionRow = ({ session, historyFilter }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const venue = useRecord("venues", session.venueId);
  const rifle = useRecord("rifles", session.rifleId);
  const bestGroup = findBestSessionGroup([session])?.group;
  const photoCount = session.photoNames.length;

  const localDateTime = getLocalDateTime(session);
  const day = formatDay(localDateTime);
  const [title = t("log.sessionDetail.title"), secondName] = [
    historyFilter?.venueId ? undefined : venue?.name,
    historyFilter?.rifleId ? undefined : rifle?.name,
  ].filter(Boolean);
  const subtitle = joinSummary([secondName, t("log.roundCount", { count: session.roundCount })]);
  const detail = joinSummary([
    describeDistances(session, MAXIMUM_LISTED_DISTANCE_COUNT),
    bestGroup &&
      t("log.sessions.bestSummary", {
        size: formatQuantity(getSessionGroupAngle(bestGroup, "MOA")),
      }),
    photoCount > 0 && t("log.photoCount", { count: photoCount }),
  ]);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      detail={detail}
      leading={!historyFilter && <DayBlock localDateTime={localDateTime} />}
      badge={
        historyFilter && (
          <Text variant="caption" tone="accent">
            {day}
          </Text>
        )
      }
      accessibilityLabel={joinSummary([title, day, subtitle, detail])}
      onPress={() => navigation.navigate("SessionDetail", { sessionId: session.id })}
    />
  );
};
