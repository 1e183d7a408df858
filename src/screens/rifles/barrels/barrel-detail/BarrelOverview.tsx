import Pencil from "lucide-react-native/icons/pencil";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { BarrelHistory } from "../../../../analytics";
import { Button, Card, FieldRow, Readout, SectionHeader, Text } from "../../../../components";
import { useAppNavigation } from "../../../../hooks";
import { joinSummary } from "../../../../units";
import type { Rifle } from "../../../../validation";
import { describeServicePeriod } from "../describeBarrel";
import { SinceCleaningReadout } from "../SinceCleaningReadout";
import { RoundCountRow } from "./RoundCountRow";

type Props = { rifle: Rifle; history: BarrelHistory };

/** The round count and its parts, down to the heading of the history list. */
export const BarrelOverview = ({ rifle, history }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { barrel, ordinal, roundCount, roundCountSinceCleaning, parts } = history;
  const shownParts = parts.filter(
    (part) => part.source === "startingCount" || part.roundCount + part.duplicateRoundCount > 0,
  );

  return (
    <View className="gap-3">
      <Card tone="accent" className="gap-2">
        <View>
          <Text variant="strong">{rifle.name}</Text>
          <Text variant="caption" tone="muted">
            {joinSummary([t("barrels.name", { number: ordinal }), describeServicePeriod(history)])}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Readout
            isMain
            label={t("barrels.roundCount")}
            value={t("log.number", { value: roundCount })}
          />
          <SinceCleaningReadout roundCount={roundCountSinceCleaning} />
        </View>
        {barrel.notes !== "" && <Text variant="caption">{barrel.notes}</Text>}
      </Card>
      <View>
        {shownParts.map((part) => (
          <RoundCountRow key={part.source} part={part} />
        ))}
      </View>
      <FieldRow>
        <Button
          variant="subtle"
          icon={Pencil}
          label={t("barrels.edit")}
          onPress={() =>
            navigation.navigate("BarrelEditor", { rifleId: rifle.id, barrelId: barrel.id })
          }
        />
        {!history.successor && (
          <Button
            variant="subtle"
            icon={Wrench}
            label={t("barrels.add")}
            onPress={() => navigation.navigate("BarrelEditor", { rifleId: rifle.id })}
          />
        )}
      </FieldRow>
      <SectionHeader title={t("barrels.history")} />
    </View>
  );
};
