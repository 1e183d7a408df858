import Plus from "lucide-react-native/icons/plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  type ChronographReading,
  insertMissedShot,
  type ReadingsUpdater,
  type ReadingTarget,
  toggleReading,
} from "../../../analytics";
import { Icon, IconButton, Text } from "../../../components";
import { formatQuantity, joinSummary } from "../../../units";
import { formatVariant } from "../../../validation";

type Props = {
  reading: ChronographReading;
  /** Absent if the import has a single series. */
  seriesName?: string;
  isFirstInSeries: boolean;
  /** Absent for a dropped or surplus reading. */
  target?: ReadingTarget;
  onUpdate: ReadingsUpdater;
};

export const ReadingRow = ({
  reading,
  seriesName,
  isFirstInSeries,
  target,
  onUpdate,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { shotNumber, velocity, suspectReason, status } = reading;
  const isExcluded = status !== "included";
  const hasVelocity = velocity !== undefined && !isExcluded;
  const name = joinSummary([
    shotNumber
      ? t("chronograph.readings.name", { number: shotNumber })
      : t("chronograph.readings.insertedName"),
    seriesName,
  ]);
  const value = velocity ? formatQuantity(velocity) : t("chronograph.readings.missed");
  const position = target
    ? t("chronograph.readings.target", {
        charge: formatVariant(target.variant),
        number: target.shotIndex + 1,
      })
    : t(status === "dropped" ? "chronograph.readings.dropped" : "chronograph.readings.surplus");
  const destination = joinSummary([
    status === "missed" && t("chronograph.readings.markedMissed"),
    position,
  ]);
  const warning = suspectReason && !isExcluded && t(`chronograph.suspectReasons.${suspectReason}`);
  const replacement =
    target?.replacedVelocity &&
    t(`chronograph.readings.${hasVelocity ? "replaces" : "clears"}`, {
      velocity: formatQuantity(target.replacedVelocity),
    });
  const description = [value, destination, warning, replacement].filter(Boolean).join(", ");

  return (
    <View className="border-b border-border/50 py-1.5">
      {seriesName !== undefined && isFirstInSeries && (
        <Text variant="strong" tone="muted" className="pt-2" numberOfLines={1}>
          {seriesName}
        </Text>
      )}
      <View className="flex-row items-center">
        <View className="min-w-7 gap-1 pr-1" aria-hidden>
          <Text variant="caption" tone="muted">
            {shotNumber ?? "+"}
          </Text>
          {warning && <Icon icon={TriangleAlert} tone="wind" size={16} />}
        </View>
        <View accessible aria-label={`${name}: ${description}`} className="flex-1">
          <Text
            variant="strong"
            tone={target && hasVelocity ? "text" : "muted"}
            className={isExcluded ? "line-through" : ""}
          >
            {value}
          </Text>
          <Text variant="caption" tone={target ? "accent" : "muted"}>
            {destination}
          </Text>
          {warning && (
            <Text variant="caption" tone="wind">
              {warning}
            </Text>
          )}
          {replacement && (
            <Text variant="caption" tone="muted">
              {replacement}
            </Text>
          )}
        </View>
        <IconButton
          icon={Plus}
          hasBorder={false}
          accessibilityLabel={t("chronograph.readings.insert", { name })}
          onPress={() => onUpdate((readings) => insertMissedShot(readings, reading))}
        />
        <IconButton
          icon={isExcluded ? Undo2 : X}
          hasBorder={false}
          accessibilityLabel={t(`chronograph.readings.${isExcluded ? "restore" : "drop"}`, {
            name,
          })}
          onPress={() => onUpdate((readings) => toggleReading(readings, reading))}
        />
      </View>
    </View>
  );
};
