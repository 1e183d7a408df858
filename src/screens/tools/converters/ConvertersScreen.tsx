import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components";
import type { ConverterId, ScreenProps } from "../../../types";
import type { Quantity } from "../../../units";
import type { ConverterUnit } from "../../../validation";
import { CommonValuesTable } from "./CommonValuesTable";
import { COMMON_VALUES } from "./converterContent";
import { ConverterFields } from "./ConverterFields";
import { ConverterSelector } from "./ConverterSelector";

type Sources = Partial<Record<ConverterId, Quantity<ConverterUnit>>>;

export const ConvertersScreen = ({ route }: ScreenProps<"Converters">): ReactElement => {
  const { t } = useTranslation();
  const [converterId, setConverterId] = useState(route.params.initialConverterId);
  const [sources, setSources] = useState<Sources>({});

  const setSource = (source: Quantity<ConverterUnit>) =>
    setSources((previous) => ({ ...previous, [converterId]: source }));

  return (
    <Screen title={t("tools.converters.title")} helpArticleId="converters">
      <ConverterSelector value={converterId} onChange={setConverterId} />
      <ConverterFields
        converterId={converterId}
        source={sources[converterId] ?? COMMON_VALUES[converterId][0]}
        onChange={setSource}
      />

      <CommonValuesTable converterId={converterId} onSelect={setSource} />
    </Screen>
  );
};
