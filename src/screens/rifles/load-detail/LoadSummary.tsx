import { sort } from "d3-array";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Card,
  KeyValueRow,
  Notice,
  Readout,
  ReadoutRow,
  SectionHeader,
  Text,
} from "../../../components";
import { useRecord } from "../../../hooks";
import { formatQuantity, joinSummary } from "../../../units";
import { getBandThresholdMps, type Load, selectBcSource } from "../../../validation";
import { AdvertisedVelocityNotice } from "../AdvertisedVelocityNotice";
import { describeBandSpans } from "../describeBandSpans";

type Props = {
  load: Load;
  /** Actions at the end of the identity card. */
  children: ReactNode;
};

export const LoadSummary = ({ load, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const rifle = useRecord("rifles", load.rifleId);
  const bands = sort(load.bcBands, (band) => -getBandThresholdMps(band));

  return (
    <>
      <Card tone="accent" className="gap-3">
        <View>
          <Text variant="value" tone="accent">
            {load.name}
          </Text>
          <Text variant="caption" tone="muted">
            {rifle?.name}
          </Text>
        </View>
        <ReadoutRow>
          <Readout
            label={t("solver.velocity")}
            value={load.muzzleVelocity.text}
            unit={load.muzzleVelocity.unit}
          />
          <Readout
            label={t("rifles.fields.weight")}
            value={load.weight.text}
            unit={load.weight.unit}
          />
          <Readout label={t("rifles.fields.dragModel")} value={load.dragModel} />
        </ReadoutRow>
        <AdvertisedVelocityNotice
          muzzleVelocity={load.muzzleVelocity}
          advertisedVelocity={load.advertisedVelocity}
        />
        {children}
      </Card>
      <View>
        <SectionHeader title={t(`rifles.projectileTypes.${load.projectile}`)} />
        <KeyValueRow
          label={t("rifles.fields.diameter")}
          value={load.diameter && formatQuantity(load.diameter)}
        />
        <KeyValueRow
          label={t("rifles.fields.length")}
          value={load.bulletLength && formatQuantity(load.bulletLength)}
        />
        {load.bc && <KeyValueRow label={t("rifles.fields.bc")} value={load.bc} />}
        {load.pelletBc && <KeyValueRow label={t("rifles.fields.pelletBc")} value={load.pelletBc} />}
        {describeBandSpans(bands).map((span, index) => (
          <KeyValueRow
            key={index}
            label={t("rifles.loadDetail.band")}
            value={joinSummary([span, bands[index].bc])}
          />
        ))}
      </View>
      <Notice
        message={t(`rifles.bcInUse.${selectBcSource(load)}`, { dragModel: load.dragModel })}
      />
      {load.powderSensitivity && (
        <View>
          <SectionHeader title={t("rifles.powder")} />
          <KeyValueRow
            label={t("rifles.fields.powderSensitivity")}
            value={formatQuantity(load.powderSensitivity)}
          />
          <KeyValueRow
            label={t("rifles.fields.powderTemperature")}
            value={load.powderTemperature && formatQuantity(load.powderTemperature)}
          />
        </View>
      )}
    </>
  );
};
