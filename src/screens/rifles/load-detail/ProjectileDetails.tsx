import { sort } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { KeyValueRow, Notice, SectionHeader } from "../../../components";
import { formatQuantity, joinSummary } from "../../../units";
import { getBandThresholdMps, type Load, selectBcSource } from "../../../validation";
import { describeBandSpans } from "../describeBandSpans";

type Props = { load: Load };

export const ProjectileDetails = ({ load }: Props): ReactElement => {
  const { t } = useTranslation();
  const bands = sort(load.bcBands, (band) => -getBandThresholdMps(band));
  const bcSourceCount = [load.bc, load.pelletBc, bands.at(0)].filter(Boolean).length;

  return (
    <>
      <View>
        <SectionHeader title={t(`rifles.projectileTypes.${load.projectile}`)} />
        <KeyValueRow label={t("rifles.fields.weight")} value={formatQuantity(load.weight)} />
        {load.diameter && (
          <KeyValueRow label={t("rifles.fields.diameter")} value={formatQuantity(load.diameter)} />
        )}
        {load.bulletLength && (
          <KeyValueRow
            label={t("rifles.fields.length")}
            value={formatQuantity(load.bulletLength)}
          />
        )}
        <KeyValueRow label={t("rifles.fields.dragModel")} value={load.dragModel} />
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
      {bcSourceCount > 1 && (
        <Notice
          message={t(`rifles.bcInUse.${selectBcSource(load)}`, { dragModel: load.dragModel })}
        />
      )}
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
