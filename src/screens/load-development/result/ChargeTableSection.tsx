import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { listSuggestedCharges, type LoadTestRecords } from "../../../analytics";
import { Notice, SectionHeader } from "../../../components";
import { useIsCompactLayout } from "../../../hooks";
import { listChargeTableNotes } from "../../../services/reports";
import { getChargeNoun } from "../../../validation";
import { ChargeTable } from "../shared/ChargeTable";
import { ChargeSheet } from "./ChargeSheet";

const SINGLE_SHOT_FIGURES = ["weight", "number", "average", "height"] as const;
const GROUP_FIGURES = [
  "weight",
  "average",
  "standardDeviation",
  "extremeSpread",
  "groupSize",
  "groupMoa",
] as const;
const COMPACT_GROUP_FIGURES = GROUP_FIGURES.filter((name) => name !== "extremeSpread");
const VARIANT_FIGURES = ["variant", "average", "groupSize", "groupMoa"] as const;

export const ChargeTableSection = (records: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const { test, charges, limits } = records;
  const [openIndex, setOpenIndex] = useState<number>();
  const groupFigures = useIsCompactLayout() ? COMPACT_GROUP_FIGURES : GROUP_FIGURES;
  const chargeFigures = test.shotsPerCharge === 1 ? SINGLE_SHOT_FIGURES : groupFigures;
  const noun = getChargeNoun(charges[0]);
  const suggestedCharges = listSuggestedCharges(records);

  return (
    <>
      <SectionHeader
        title={t("loadDevelopment.charges", { context: noun })}
        detail={t("loadDevelopment.result.rowHint")}
      />
      <ChargeTable
        charges={charges}
        limits={limits}
        distance={test.distance}
        figureNames={noun === "variant" ? VARIANT_FIGURES : chargeFigures}
        isHighlighted={(charge) => suggestedCharges.includes(charge)}
        onPress={({ index }) => setOpenIndex(index)}
      />
      {listChargeTableNotes(records).map((note) => (
        <Notice key={note} message={note} />
      ))}
      {openIndex !== undefined && (
        <ChargeSheet
          {...records}
          charge={charges[openIndex]}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
};
