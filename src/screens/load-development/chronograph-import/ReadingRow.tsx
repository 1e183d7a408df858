import Plus from "lucide-react-native/icons/plus";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  type ChronographReading,
  insertMissedShot,
  type ReadingTarget,
  toggleReading,
} from "../../../analytics";
import { IconButton, Notice, Text } from "../../../components";
import { formatQuantity, joinSummary } from "../../../units";

type Props = {
  reading: ChronographReading;
  /** Absent if the import has a single series. */
  seriesName?: string;
  isFirstInSeries: boolean;
  /** Absent for a dropped or surplus reading. */
  target?: ReadingTarget;
  onUpdate: (updateReadings: (readings: ChronographReading[]) => ChronographReading[]) => void;
};

export const ReadingRow = ({
  reading,
  seriesName,
  isFirstInSeries,
  target,
  onUpdate,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { shotNumber, velocity, suspectReason, isDropped } = reading;
  const name = joinSummary([
    shotNumber
      ? t("chronograph.readings.name", { number: shotNumber })
      : t("chronograph.readings.insertedName"),
    seriesName,
  ]);
  const value = velocity ? formatQuantity(velocity) : t("chronograph.readings.missed");
  const destination = target
    ? t("chronograph.readings.target", {
        charge: formatQuantity(target.weight),
        number: target.shotIndex + 1,
      })
    : t(isDropped ? "chronograph.readings.dropped" : "chronograph.readings.surplus");

  return (
    <View className="border-b border-border/50 py-1.5">
      {seriesName !== undefined && isFirstInSeries && (
        <Text variant="label" tone="muted" className="pt-2" numberOfLines={1}>
          {seriesName}
        </Text>
      )}
      <View className="flex-row items-center">
        <Text variant="caption" tone="muted" className="min-w-7 pr-1" aria-hidden>
          {shotNumber ?? "+"}
        </Text>
        <View accessible aria-label={`${name}: ${value}, ${destination}`} className="flex-1">
          <Text
            variant="strong"
            tone={target && velocity ? "text" : "muted"}
            className={isDropped ? "line-through" : ""}
          >
            {value}
          </Text>
          <Text variant="caption" tone={target ? "accent" : "muted"}>
            {destination}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          hasBorder={false}
          accessibilityLabel={t("chronograph.readings.insert", { name })}
          onPress={() => onUpdate((readings) => insertMissedShot(readings, reading))}
        />
        <IconButton
          icon={isDropped ? Undo2 : X}
          hasBorder={false}
          accessibilityLabel={t(`chronograph.readings.${isDropped ? "restore" : "drop"}`, { name })}
          onPress={() => onUpdate((readings) => toggleReading(readings, reading))}
        />
      </View>
      {suspectReason && !isDropped && (
        <Notice tone="wind" message={t(`chronograph.suspectReasons.${suspectReason}`)} />
      )}
      {target?.replacedVelocity && (
        <Notice
          message={t(`chronograph.readings.${velocity ? "replaces" : "clears"}`, {
            velocity: formatQuantity(target.replacedVelocity),
          })}
        />
      )}
    </View>
  );
};
