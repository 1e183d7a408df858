import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components";
import { useDisplayUnits } from "../../hooks";
import { convertValue, formatQuantity, formatTrimmedDecimal } from "../../units";
import { isVelocityAdvertised, type Load } from "../../validation";

type Props = Pick<Load, "muzzleVelocity" | "advertisedVelocity">;

/** Marks a muzzle velocity for as long as it is the maker's figure. */
export const AdvertisedVelocityNotice = (fields: Props): ReactElement | null => {
  const { t } = useTranslation();
  const unit = useDisplayUnits().offset;
  if (!isVelocityAdvertised(fields)) return null;

  const barrelLengthIn = fields.advertisedVelocity?.barrelLengthIn;
  if (barrelLengthIn === undefined)
    return <Notice message={t("rifles.advertised.withoutBarrel")} />;

  const text = formatTrimmedDecimal(
    convertValue(barrelLengthIn, "in", unit),
    unit === "in" ? 1 : 0,
  );
  return (
    <Notice
      message={t("rifles.advertised.withBarrel", { length: formatQuantity({ text, unit }) })}
    />
  );
};
