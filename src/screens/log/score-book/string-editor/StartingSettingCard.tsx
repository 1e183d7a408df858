import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { AXIS_TONES, Card, FieldRow, Readout } from "../../../../components";
import { formatSightSetting, SIGHT_AXES } from "../../../../services/reports/score-book";
import { type ScoredString, type SightSetting, ZERO_SIGHT_SETTING } from "../../../../validation";

type Props = {
  setting: SightSetting;
  clickValue: ScoredString["clickValue"];
  onChange: (setting: SightSetting) => void;
  /** Names the source of `setting`. */
  children: ReactNode;
};

/** Shows `setting`, and reports it to `onChange`. On unmount it reports zero. */
export const StartingSettingCard = ({
  setting,
  clickValue,
  onChange,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { windage, elevation } = setting;

  useEffect(() => {
    onChange({ windage, elevation });
    return () => onChange(ZERO_SIGHT_SETTING);
  }, [onChange, windage, elevation]);

  return (
    <Card tone="accent" className="gap-2">
      <FieldRow>
        {SIGHT_AXES.map((axis) => (
          <Readout
            key={axis}
            label={t(`log.scoreBook.axes.${axis}`)}
            value={formatSightSetting(setting[axis], clickValue, axis)}
            unit={clickValue.unit}
            tone={AXIS_TONES[axis]}
          />
        ))}
      </FieldRow>
      {children}
    </Card>
  );
};
