import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { canAddSighter, countShots, findNextSlot } from "../../../../analytics";
import { Button } from "../../../../components";
import { useKeepScreenAwake } from "../../../../hooks";
import type { ScoredString } from "../../../../validation";
import { ConversionControl } from "./ConversionControl";
import { SettingSteppers } from "./SettingSteppers";
import { useStringUpdate } from "./useStringUpdate";

type Props = { string: ScoredString };

/** The setting of the next shot and, until the first shot to count, the choices about sighters. */
export const ScoringControls = ({ string }: Props): ReactElement => {
  const { t } = useTranslation();
  const updateString = useStringUpdate(string.id);
  const isSighterNext = findNextSlot(string)?.role === "sighter";
  useKeepScreenAwake();

  const toggleSighter = (): boolean =>
    updateString(({ shots }) => ({ sighterCount: shots.length + (isSighterNext ? 0 : 1) }));

  return (
    <>
      <SettingSteppers
        setting={string.nextSetting}
        clickValue={string.clickValue}
        onChange={(nextSetting) => updateString(() => ({ nextSetting }))}
      />
      {!isSighterNext && countShots(string, "counting") === 0 && (
        <ConversionControl string={string} />
      )}
      {canAddSighter(string) && (
        <Button
          variant="subtle"
          label={t(`log.scoreBook.sighters.${isSighterNext ? "skip" : "add"}`)}
          onPress={toggleSighter}
        />
      )}
    </>
  );
};
