import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getLocalDateTime, type SessionString } from "../../../../analytics";
import { Text } from "../../../../components";
import { useRecord } from "../../../../hooks";
import {
  describeCourse,
  describeFace,
  describePossibleTotal,
  formatStringTotal,
} from "../../../../services/reports/score-book";
import { bindSummaryParts, formatDay, joinSummary } from "../../../../units";

export const StringHeader = ({ string, session }: SessionString): ReactElement => {
  const { t } = useTranslation();
  const venue = useRecord("venues", session.venueId);
  const total = formatStringTotal(string);
  const possibleTotal = describePossibleTotal(string);
  const { isFinished } = string;
  const face = describeFace(string);
  const eventSummary = joinSummary([
    string.name,
    venue?.name,
    formatDay(getLocalDateTime(session)),
  ]);

  // The total has a fixed width, so that a longer one cannot rewrap the text and move the face.
  return (
    <View>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="strong">{bindSummaryParts(describeCourse(string))}</Text>
          <Text variant="caption" tone="muted">
            {bindSummaryParts(joinSummary([face, !isFinished && venue?.name]))}
          </Text>
        </View>
        <View
          accessible
          aria-label={`${t("log.scoreBook.score")} ${total} ${possibleTotal}`}
          aria-live="polite"
          className="w-28 items-end"
        >
          <Text variant="value" tone="accent" maxFontSizeMultiplier={1}>
            {total}
          </Text>
          <Text variant="caption" tone="muted">
            {possibleTotal}
          </Text>
        </View>
      </View>
      {isFinished && (
        <Text variant="caption" tone="muted">
          {bindSummaryParts(eventSummary)}
        </Text>
      )}
    </View>
  );
};
