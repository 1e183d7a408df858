import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { measureGroup } from "../../analytics";
import { useDisplayUnits } from "../../hooks";
import { formatTargetAngle, formatTargetLength, NO_VALUE, type Quantity } from "../../units";
import type { Impact } from "../../validation";
import { Readout, ReadoutRow } from "../readout/Readout";
import { CentreReadout } from "./CentreReadout";

type Props = { impacts: readonly Impact[]; distance: Quantity | undefined };

export const GroupReadouts = ({ impacts, distance }: Props): ReactElement => {
  const { t } = useTranslation();
  const unit = useDisplayUnits().length;
  const { groupSizeMm } = measureGroup(impacts);

  return (
    <ReadoutRow>
      <Readout
        label={t("loadDevelopment.figures.groupSize")}
        value={formatTargetLength(groupSizeMm, unit)}
        unit={unit}
      />
      <Readout
        label={t("loadDevelopment.canvas.angle")}
        value={distance ? formatTargetAngle(groupSizeMm, distance, "MOA") : NO_VALUE}
        unit="MOA"
      />
      <CentreReadout impacts={impacts} />
    </ReadoutRow>
  );
};
