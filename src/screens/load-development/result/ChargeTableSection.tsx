import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { findNode, type LoadTestRecords } from "../../../analytics";
import { Notice, SectionHeader } from "../../../components";
import { useIsCompactLayout } from "../../../hooks";
import { listChargeTableNotes } from "../../../services/reports";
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

export const ChargeTableSection = (records: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const { test, charges, limits } = records;
  const [openIndex, setOpenIndex] = useState<number>();
  const groupFigures = useIsCompactLayout() ? COMPACT_GROUP_FIGURES : GROUP_FIGURES;
  const nodeCharges = findNode(records)?.charges ?? [];

  return (
    <>
      <SectionHeader
        title={t("loadDevelopment.charges")}
        detail={t("loadDevelopment.result.rowHint")}
      />
      <ChargeTable
        charges={charges}
        limits={limits}
        distance={test.distance}
        figureNames={test.shotsPerCharge === 1 ? SINGLE_SHOT_FIGURES : groupFigures}
        isHighlighted={(charge) => nodeCharges.includes(charge)}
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
