import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findSourceCharge } from "../../../analytics";
import { Card, Text } from "../../../components";
import { useRecords } from "../../../hooks";
import { formatTestDay } from "../../../services/reports";
import { joinSummary } from "../../../units";
import type { Load, Rifle } from "../../../validation";
import { AdvertisedVelocityNotice } from "../AdvertisedVelocityNotice";
import { MeasuredReadouts } from "./MeasuredReadouts";

type Props = { load: Load; rifle: Rifle; children: ReactNode };

export const LoadIdentityCard = ({ load, rifle, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const sourceTest = findSourceCharge(load, {
    tests: useRecords("loadTests"),
    storedCharges: useRecords("chargeResults"),
  })?.test;
  const source =
    sourceTest &&
    t("rifles.recipe.measured.source", {
      type: t(`loadDevelopment.types.${sourceTest.type}`),
      day: formatTestDay(sourceTest),
    });

  return (
    <Card tone="accent" className="gap-2">
      <View>
        <Text variant="value" tone="accent">
          {load.name}
        </Text>
        <Text variant="caption" tone="muted">
          {joinSummary([rifle.name, source])}
        </Text>
      </View>
      <MeasuredReadouts load={load} angularUnit={rifle.clickValue.unit} />
      <AdvertisedVelocityNotice
        muzzleVelocity={load.muzzleVelocity}
        advertisedVelocity={load.advertisedVelocity}
      />
      {children}
    </Card>
  );
};
