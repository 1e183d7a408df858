import { format } from "date-fns/format";
import Binoculars from "lucide-react-native/icons/binoculars";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import Target from "lucide-react-native/icons/target";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getLocalDateTime } from "../../../analytics";
import { DayBlock, Icon, ListRow, Text } from "../../../components";
import { useAppNavigation, useRecord } from "../../../hooks";
import { formatDay, formatQuantity, joinSummary } from "../../../units";
import type { FieldEntry } from "../../../validation";
import { formatCoordinates } from "../formatCoordinates";

const OUTCOME_STYLES = {
  hit: { icon: Target, tone: "accent" },
  miss: { icon: CircleSlash, tone: "wind" },
  observation: { icon: Binoculars, tone: "muted" },
} as const;

type Props = { entry: FieldEntry };

export const FieldEntryRow = ({ entry }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rifle = useRecord("rifles", entry.rifleId);
  const { outcome, distance, coordinates, note } = entry;
  const time = getLocalDateTime(entry);

  const { icon, tone } = OUTCOME_STYLES[outcome];
  const title = t(`log.outcomes.${outcome}`);
  const distanceText = distance && formatQuantity(distance);
  const subtitle = joinSummary([format(time, "HH:mm"), rifle?.name]);
  const detail = coordinates && formatCoordinates(coordinates);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      detail={detail}
      leading={<DayBlock localDateTime={time} />}
      badge={
        <View className="flex-row items-center gap-1.5">
          <Text variant="caption" tone={tone}>
            {distanceText}
          </Text>
          <Icon icon={icon} tone={tone} size={18} />
        </View>
      }
      accessibilityLabel={joinSummary([
        title,
        distanceText,
        formatDay(time),
        subtitle,
        detail,
        note,
      ])}
      onPress={() => navigation.navigate("FieldEntryEditor", { entryId: entry.id })}
    >
      {note !== "" && (
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {note}
        </Text>
      )}
    </ListRow>
  );
};
