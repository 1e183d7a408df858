import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Notice, SectionHeader, Text } from "../../../components";
import { describeAir, describePosition } from "../../../services/reports";
import { bindSummaryParts, formatDayAndTime, formatQuantity, joinSummary } from "../../../units";
import type { Zero } from "../../../validation";

const ZeroCard = ({ zero }: { zero: Zero }): ReactElement => {
  const { t } = useTranslation();
  const { distance, height, bc, pelletBc, bcBands, bulletLength } = zero;
  const title = t("rifles.loadDetail.zeroTitle", {
    distance: formatQuantity(distance),
    height: formatQuantity(height),
  });
  const loadSummary = joinSummary([
    bc && t("rifles.loadDetail.bcSummary", { bc }),
    pelletBc && t("rifles.loadDetail.pelletBcSummary", { bc: pelletBc }),
    bcBands.length > 0 &&
      t("rifles.loadDetail.bandsSummary", {
        bands: bcBands.map((band) => band.bc).join(" / "),
      }),
    bulletLength && t("rifles.loadDetail.lengthSummary", { length: formatQuantity(bulletLength) }),
  ]);

  return (
    <Card className="py-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">
          {[title, describePosition({ horizontal: zero.lateralOffset })].filter(Boolean).join(", ")}
        </Text>
        <Text variant="caption" tone="muted">
          {formatDayAndTime(zero.savedAt)}
        </Text>
      </View>
      <Text variant="caption">{describeAir(zero)}</Text>
      <Text variant="caption" tone="muted">
        {bindSummaryParts(loadSummary)}
      </Text>
    </Card>
  );
};

type Props = { zeros: readonly Zero[] };

export const ZeroHistory = ({ zeros }: Props): ReactElement => {
  const { t } = useTranslation();
  const [lastZero, ...earlierZeros] = zeros;

  return (
    <>
      <SectionHeader title={t("rifles.loadDetail.lastZero")} />
      {lastZero ? (
        <ZeroCard zero={lastZero} />
      ) : (
        <Notice tone="wind" message={t("rifles.loadDetail.noZero")} />
      )}
      {earlierZeros.length > 0 && <SectionHeader title={t("rifles.loadDetail.earlierZeros")} />}
      {earlierZeros.map((zero) => (
        <ZeroCard key={zero.id} zero={zero} />
      ))}
    </>
  );
};
