import Gauge from "lucide-react-native/icons/gauge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { VelocitySeries } from "../../../analytics";
import { MessageCard, SegmentedControl } from "../../../components";
import { VELOCITY_RULE } from "../../../validation";

type VelocityUnit = VelocitySeries["unit"];
type Props = { unit: VelocityUnit | undefined; onChange: (unit: VelocityUnit) => void };

export const UnitQuestion = ({ unit, onChange }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <MessageCard
      icon={Gauge}
      isWarning={!unit}
      title={t("chronograph.unit.title")}
      message={t("chronograph.unit.message")}
    >
      <SegmentedControl<VelocityUnit | "">
        accessibilityLabel={t("chronograph.unit.title")}
        options={VELOCITY_RULE.units.map((value) => ({ value, label: value }))}
        value={unit ?? ""}
        onChange={(value) => value && onChange(value)}
      />
    </MessageCard>
  );
};
