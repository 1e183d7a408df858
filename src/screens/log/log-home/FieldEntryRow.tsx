import { format } from "date-fns/format";
import Binoculars from "lucide-react-native/icons/binoculars";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import Target from "lucide-react-native/icons/target";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatCoordinates } from "../../../analytics";
import { Icon, ListRow, Text } from "../../../components";
import { DayBlock } from "../../../components/log/DayBlock";
import { useAppNavigation, useRecord } from "../../../hooks";
import { formatDay, formatQuantity, joinSummary } from "../../../units";
import type { FieldEntry } from "../../../validation";

const OUTCOME_ICONS = {
  hit: { icon: Target, tone: "accent" },
  miss: { icon: CircleSlash, tone: "wind" },
  observation: { icon: Binoculars, tone: "muted" },
} as const;

type Props = { entry: FieldEntry };

export const FieldEntryRow = memo(function FieldEntryRow({ entry }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rifle = useRecord("rifles", entry.rifleId);
  const { time, outcome, distance, coordinates, note } = entry;

  const title = joinSummary([t(`log.outcomes.${outcome}`), distance && formatQuantity(distance)]);
  const subtitle = joinSummary([format(time, "HH:mm"), rifle?.name]);
  const detail = coordinates && formatCoordinates(coordinates);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      detail={detail}
      leading={<DayBlock timestamp={time} />}
      badge={<Icon {...OUTCOME_ICONS[outcome]} size={18} />}
      accessibilityLabel={joinSummary([title, formatDay(time), subtitle, detail, note])}
      onPress={() => navigation.navigate("FieldEntryEditor", { entryId: entry.id })}
    >
      {note !== "" && (
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {note}
        </Text>
      )}
    </ListRow>
  );
});
