import { format } from "date-fns/format";
import Camera from "lucide-react-native/icons/camera";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getLocalDateTime } from "../../../analytics";
import { Card, DayBlock, Icon, Text } from "../../../components";
import { useAppNavigation, useRecord } from "../../../hooks";
import { formatCoordinates } from "../../../services/reports/log";
import { bindSummaryParts, formatDay, formatQuantity, joinSummary } from "../../../units";
import type { FieldEntry } from "../../../validation";

const OUTCOME_TONES = { hit: "accent", miss: "wind", observation: "muted" } as const;

type Props = { entry: FieldEntry };

export const FieldEntryRow = ({ entry }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rifle = useRecord("rifles", entry.rifleId);
  const venue = useRecord("venues", entry.venueId);
  const { outcome, species, sex, carcassWeight, tag, distance, coordinates, note } = entry;
  const localDateTime = getLocalDateTime(entry);
  const photoCount = entry.photoNames?.length ?? 0;

  const title = joinSummary([
    !(outcome === "hit" && species) && t(`log.outcomes.${outcome}`),
    species,
    sex && t(`log.animal.sexes.${sex}`),
    carcassWeight && formatQuantity(carcassWeight),
  ]);
  const distanceText = distance && formatQuantity(distance);
  const subtitle = joinSummary([
    format(localDateTime, "HH:mm"),
    venue?.name ?? rifle?.name,
    tag && t("log.animal.tagSummary", { tag }),
  ]);

  return (
    <Card
      className="min-h-14 flex-row items-center gap-3 py-2"
      accessibilityLabel={joinSummary([
        title,
        distanceText,
        formatDay(localDateTime),
        subtitle,
        coordinates && formatCoordinates(coordinates),
        photoCount > 0 && t("log.photoCount", { count: photoCount }),
        note,
      ])}
      onPress={() => navigation.navigate("FieldEntryEditor", { entryId: entry.id })}
    >
      <DayBlock localDateTime={localDateTime} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" className="max-w-full shrink">
            {bindSummaryParts(title)}
          </Text>
          <Text variant="caption" tone={OUTCOME_TONES[outcome]}>
            {distanceText}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">
          <Text variant="caption" tone="muted" className="flex-1">
            {bindSummaryParts(subtitle)}
          </Text>
          {photoCount > 0 && <Icon icon={Camera} tone="muted" size={14} />}
          {coordinates && <Icon icon={MapPin} tone="muted" size={14} />}
        </View>
        {note !== "" && (
          <Text variant="caption" numberOfLines={2}>
            {note}
          </Text>
        )}
      </View>
    </Card>
  );
};
