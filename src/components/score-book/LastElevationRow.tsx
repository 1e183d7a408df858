import type { ReactElement } from "react";
import { View } from "react-native";

import { getLocalDateTime, type LastElevation } from "../../analytics";
import { useRecord } from "../../hooks";
import { formatSightSetting } from "../../services/reports/score-book";
import { bindSummaryParts, formatDay, joinSummary } from "../../units";
import { Readout } from "../readout/Readout";
import { Text } from "../text/Text";

type Props = {
  elevation: LastElevation;
  title: string;
  /** The record of the session that is named beside its date. */
  namedRecord: "rifle" | "venue";
};

export const LastElevationRow = ({ elevation, title, namedRecord }: Props): ReactElement => {
  const { string, session, setting } = elevation;
  const records = {
    rifle: useRecord("rifles", session.rifleId),
    venue: useRecord("venues", session.venueId),
  };
  const { unit } = string.clickValue;
  const value = formatSightSetting(setting.elevation, string.clickValue, "elevation");
  const detail = joinSummary([formatDay(getLocalDateTime(session)), records[namedRecord]?.name]);

  return (
    <View
      accessible
      aria-label={`${title}: ${value} ${unit}, ${detail}`}
      className="flex-row items-center gap-3 border-b border-border/50 py-2"
    >
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {bindSummaryParts(detail)}
        </Text>
      </View>
      <Readout value={value} unit={unit} tone="accent" />
    </View>
  );
};
