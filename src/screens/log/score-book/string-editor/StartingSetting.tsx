import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  findCarriedSetting,
  findLastElevation,
  findLastZero,
  listSessionStrings,
  resolveStringFace,
} from "../../../../analytics";
import { LastElevationRow, Notice, SectionHeader } from "../../../../components";
import { usePreference, useRecord, useRecords } from "../../../../hooks";
import { convertQuantity, formatQuantity } from "../../../../units";
import {
  type CourseForm,
  faceFormSchema,
  isRifleComplete,
  type SightSetting,
} from "../../../../validation";
import { SolverSetting } from "./SolverSetting";
import { StartingSettingCard } from "./StartingSettingCard";
import { useFormSession } from "./useFormSession";

type Props = { onChange: (setting: SightSetting) => void };

/** The setting that carries over at the form's distance, or else the solver's. */
export const StartingSetting = ({ onChange }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const faceForm = useWatch<CourseForm, "face">({ name: "face" });
  const session = useFormSession();
  const rifle = useRecord("rifles", session.rifleId);
  const load = useRecord("loads", session.loadId);
  const zeros = useRecords("zeros");
  const strings = useRecords("scoredStrings");
  const sessions = useRecords("shootingSessions");
  const defaultClickValue = usePreference("defaultClickValue");
  const face = faceFormSchema.safeParse(faceForm).data;
  if (!face) return null;

  const { distance } = resolveStringFace(face);
  const zero = load && findLastZero(zeros.values(), load.id);
  const profile = rifle && isRifleComplete(rifle) && zero ? { rifle, load, zero } : undefined;
  const clickValue = rifle?.clickValue ?? defaultClickValue;
  const rifleSessions = [...sessions.values()].filter(({ rifleId }) => rifleId === rifle?.id);
  const lastElevation = findLastElevation(
    listSessionStrings(strings.values(), rifleSessions),
    distance,
  );
  const carriedSetting =
    lastElevation &&
    findCarriedSetting(lastElevation, {
      sessionId: session.id,
      clickValue,
      hasLoad: profile !== undefined,
    });

  return (
    <>
      <SectionHeader
        title={t("log.scoreBook.editor.startingSetting")}
        detail={formatQuantity(distance)}
      />
      {carriedSetting ? (
        <StartingSettingCard setting={carriedSetting} clickValue={clickValue} onChange={onChange}>
          <Notice message={t("log.scoreBook.editor.carriedOver")} />
        </StartingSettingCard>
      ) : (
        <>
          {profile ? (
            <SolverSetting
              profile={profile}
              distanceM={convertQuantity(distance, "m")}
              onChange={onChange}
            />
          ) : (
            <Notice message={t("log.scoreBook.editor.noLoad")} />
          )}
          {lastElevation && (
            <LastElevationRow
              elevation={lastElevation}
              title={t("log.scoreBook.history.lastElevation")}
              namedRecord="venue"
            />
          )}
        </>
      )}
    </>
  );
};
