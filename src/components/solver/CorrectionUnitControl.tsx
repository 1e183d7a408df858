import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDisplayUnits } from "../../hooks";
import type { CorrectionUnit } from "../../units";
import { SegmentedControl } from "../segmented-control/SegmentedControl";

type Props = { value: CorrectionUnit; onChange: (unit: CorrectionUnit) => void };

export const CorrectionUnitControl = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const units: CorrectionUnit[] = ["MIL", "MOA", useDisplayUnits().offset, "clicks"];

  return (
    <SegmentedControl
      accessibilityLabel={t("solver.correctionUnit")}
      options={units.map((unit) => ({ value: unit, label: t(`solver.correctionUnits.${unit}`) }))}
      value={value}
      onChange={onChange}
    />
  );
};
