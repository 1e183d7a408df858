import Gauge from "lucide-react-native/icons/gauge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MessageCard, SegmentedControl } from "../../../components";
import type { VelocityUnit } from "../../../units/unitSystem";
import { VELOCITY_RULE } from "../../../validation";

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
      <SegmentedControl
        accessibilityLabel={t("chronograph.unit.title")}
        options={VELOCITY_RULE.units.map((value) => ({ value, label: value }))}
        value={unit}
        onChange={onChange}
      />
    </MessageCard>
  );
};
