import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  estimatePowderSensitivity,
  listLoadStrings,
  MINIMUM_TEMPERATURE_SPAN_C,
} from "../../../../analytics";
import { Notice, SectionHeader } from "../../../../components";
import { useDisplayUnits, useRecords } from "../../../../hooks";
import { convertValue, formatDecimal } from "../../../../units";
import { SensitivityResult } from "./SensitivityResult";
import type { StringRecords } from "./stringRecords";
import { TemperatureChart } from "./TemperatureChart";

export const TemperatureSection = (records: StringRecords): ReactElement => {
  const { t } = useTranslation();
  const { temperature: unit } = useDisplayUnits();
  const strings = useRecords("velocityStrings");
  const estimate = estimatePowderSensitivity(listLoadStrings(strings.values(), records.load.id));
  const minimumSpan =
    convertValue(MINIMUM_TEMPERATURE_SPAN_C, "°C", unit) - convertValue(0, "°C", unit);

  return (
    <>
      <SectionHeader
        title={t("velocityStrings.temperature.title")}
        detail={
          estimate && t("velocityStrings.temperature.strings", { total: estimate.samples.length })
        }
      />
      {estimate ? (
        <>
          <TemperatureChart estimate={estimate} />
          <SensitivityResult {...records} estimate={estimate} />
        </>
      ) : (
        <Notice
          message={t("velocityStrings.temperature.tooClose", {
            span: formatDecimal(minimumSpan, 0),
            unit,
          })}
        />
      )}
    </>
  );
};
