import { range } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader, SegmentedControl, SwitchRow } from "../../../components";
import { useDisplayUnits, useWriteOperation } from "../../../hooks";
import { describeImpactPosition } from "../../../services/reports";
import { updateShot } from "../../../services/storage";
import type { ChargeResult } from "../../../validation";

const SHOTS_PER_ROW = 5;

type Props = { charge: ChargeResult; selectedIndex: number; onSelect: (shotIndex: number) => void };

export const SelectedShotSection = ({ charge, selectedIndex, onSelect }: Props): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();
  const unit = useDisplayUnits().length;
  const { impact, isFlyer } = charge.shots[selectedIndex];
  const title = t("loadDevelopment.recording.selectedShot");
  const options = charge.shots.map((_shot, index) => ({
    value: String(index),
    label: String(index + 1),
  }));

  return (
    <>
      <SectionHeader
        title={title}
        detail={
          impact ? describeImpactPosition(impact, unit) : t("loadDevelopment.recording.noImpact")
        }
      />
      {options.length > 1 &&
        range(0, options.length, SHOTS_PER_ROW).map((startIndex) => (
          <SegmentedControl
            key={startIndex}
            variant="tinted"
            accessibilityLabel={title}
            labelVariant="strong"
            options={options.slice(startIndex, startIndex + SHOTS_PER_ROW)}
            value={String(selectedIndex)}
            onChange={(value) => onSelect(Number(value))}
          />
        ))}
      <SwitchRow
        label={t("loadDevelopment.recording.flyer")}
        detail={t("loadDevelopment.recording.flyerDetail", { number: selectedIndex + 1 })}
        value={isFlyer}
        onChange={(value) =>
          runWrite((database) => updateShot(database, charge, selectedIndex, { isFlyer: value }))
        }
      />
    </>
  );
};
