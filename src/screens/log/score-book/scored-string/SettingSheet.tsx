import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { NumberField, Sheet } from "../../../../components";
import { formatSightSetting } from "../../../../services/reports/score-book";
import type { CorrectionAxis } from "../../../../units";
import { parseSightSetting, type ScoredString, SIGHT_SETTING_RULE } from "../../../../validation";

export type SettingProps = {
  axis: CorrectionAxis;
  clickCount: number;
  clickValue: ScoredString["clickValue"];
  onChange: (clickCount: number) => void;
};

/** Stores each valid text. An invalid one restores the setting with which the field opened. */
const SettingField = ({ axis, clickCount, clickValue, onChange }: SettingProps): ReactElement => {
  const { t } = useTranslation();
  const [initialClickCount] = useState(clickCount);
  const [text, setText] = useState(() => formatSightSetting(clickCount, clickValue, axis));

  const changeText = (newText: string): void => {
    setText(newText);
    onChange(parseSightSetting(newText, clickValue).value ?? initialClickCount);
  };

  return (
    <NumberField
      label={t("log.scoreBook.setting.field")}
      rule={SIGHT_SETTING_RULE}
      unit={clickValue.unit}
      hint={t(`log.scoreBook.setting.hints.${axis}`)}
      error={parseSightSetting(text, clickValue).error}
      value={text}
      onChange={changeText}
    />
  );
};

export const SettingSheet = ({
  onClose,
  ...settingProps
}: SettingProps & { onClose: () => void }): ReactElement => {
  const { t } = useTranslation();

  return (
    <Sheet title={t(`log.scoreBook.axes.${settingProps.axis}`)} onClose={onClose}>
      <SettingField {...settingProps} />
    </Sheet>
  );
};
