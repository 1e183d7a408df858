import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsCompactLayout } from "../../../../hooks";
import { SIGHT_AXES } from "../../../../services/reports/score-book";
import type { ScoredString, SightSetting } from "../../../../validation";
import { SettingStepper } from "./SettingStepper";

type Props = {
  setting: SightSetting;
  clickValue: ScoredString["clickValue"];
  onChange: (setting: SightSetting) => void;
};

export const SettingSteppers = ({ setting, clickValue, onChange }: Props): ReactElement => {
  const isCompact = useIsCompactLayout();

  return (
    <View className={isCompact ? "gap-2" : "flex-row gap-1"}>
      {SIGHT_AXES.map((axis) => (
        <View key={axis} className={isCompact ? "" : "flex-1"}>
          <SettingStepper
            axis={axis}
            clickCount={setting[axis]}
            clickValue={clickValue}
            onChange={(clickCount) => onChange({ ...setting, [axis]: clickCount })}
          />
        </View>
      ))}
    </View>
  );
};
