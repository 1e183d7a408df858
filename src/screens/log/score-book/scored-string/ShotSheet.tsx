import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { changeStringShot, listShotSlots, recordShot, scoreShots } from "../../../../analytics";
import { IconButton, Readout, Sheet } from "../../../../components";
import { describeSlot } from "../../../../services/reports/score-book";
import { NO_VALUE } from "../../../../units";
import {
  type ImpactScore,
  type ScoredString,
  type StringShot,
  ZERO_SIGHT_SETTING,
} from "../../../../validation";
import { ConversionControl } from "./ConversionControl";
import { MarkedScoreField } from "./MarkedScoreField";
import { SettingSteppers } from "./SettingSteppers";
import { useStringUpdate } from "./useStringUpdate";

type Props = {
  string: ScoredString;
  /** That of a fired shot, or of the next one, which a score then records without a plot. */
  shotIndex: number;
  /** Receives `undefined` to close the sheet. */
  onSelect: (shotIndex: number | undefined) => void;
};

export const ShotSheet = ({ string, shotIndex, onSelect }: Props): ReactElement => {
  const { t } = useTranslation();
  const updateString = useStringUpdate(string.id);
  const shot = scoreShots(string).at(shotIndex);

  const changeShot = (changes: Partial<StringShot>): boolean =>
    updateString((current) => changeStringShot(current, shotIndex, changes));

  const markScore = (markedScore: ImpactScore | undefined): void => {
    const isStored = shot
      ? changeShot({ markedScore })
      : updateString((current) => recordShot(current, { markedScore }));
    if (isStored) onSelect(undefined);
  };

  return (
    <Sheet
      title={describeSlot(listShotSlots(string)[shotIndex])}
      onClose={() => onSelect(undefined)}
    >
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t("log.scoreBook.shotSheet.previous")}
          isDisabled={shotIndex === 0}
          onPress={() => onSelect(shotIndex - 1)}
        />
        <Readout value={shot?.score ?? NO_VALUE} tone="accent" />
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t("log.scoreBook.shotSheet.next")}
          isDisabled={shotIndex >= string.shots.length - 1}
          onPress={() => onSelect(shotIndex + 1)}
        />
      </View>
      <MarkedScoreField string={string} shot={shot} onChange={markScore} />
      {shot && (
        <SettingSteppers
          setting={shot.setting ?? ZERO_SIGHT_SETTING}
          clickValue={string.clickValue}
          onChange={(setting) => changeShot({ setting })}
        />
      )}
      {shot && shot.role !== "counting" && <ConversionControl string={string} />}
    </Sheet>
  );
};
