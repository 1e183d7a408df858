import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getLocalDateTime, listLastElevations, listSessionStrings } from "../../analytics";
import { useRecords, useSessions } from "../../hooks";
import type { SessionFilter } from "../../types";
import { formatDay, formatQuantity } from "../../units";
import { SectionHeader } from "../section-header/SectionHeader";
import { LastElevationRow } from "./LastElevationRow";
import { ScoreChart } from "./ScoreChart";
import { ScoredStringRow } from "./ScoredStringRow";

const LATEST_STRING_COUNT = 3;

type Props = { filter: SessionFilter };

/** The scores over time and the last elevations of a rifle or a venue, if it has any strings. */
export const ScoreHistory = ({ filter }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const strings = useRecords("scoredStrings");
  const sessions = useSessions(filter);
  const entries = listSessionStrings(strings.values(), sessions);
  if (entries.length === 0) return null;

  const elevations = listLastElevations(entries);
  return (
    <>
      <SectionHeader
        title={t("log.scoreBook.history.title")}
        detail={t("log.scoreBook.stringCount", { count: entries.length })}
      />
      <ScoreChart entries={entries} />
      <View>
        {entries.slice(0, LATEST_STRING_COUNT).map(({ string, session }) => (
          <ScoredStringRow
            key={string.id}
            string={string}
            day={formatDay(getLocalDateTime(session))}
          />
        ))}
      </View>
      {elevations.length > 0 && (
        <View>
          <SectionHeader title={t("log.scoreBook.history.lastElevation")} />
          {elevations.map((elevation) => (
            <LastElevationRow
              key={elevation.string.id}
              elevation={elevation}
              title={formatQuantity(elevation.string.distance)}
              namedRecord={filter.rifleId ? "venue" : "rifle"}
            />
          ))}
        </View>
      )}
    </>
  );
};
