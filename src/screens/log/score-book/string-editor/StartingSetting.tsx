import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  findLastElevation,
  findLastZero,
  listSessionStrings,
  resolveStringFace,
} from "../../../../analytics";
import { LastElevationRow, Notice, SectionHeader } from "../../../../components";
import { useRecord, useRecords, useSessions } from "../../../../hooks";
import { convertQuantity, formatQuantity } from "../../../../units";
import {
  faceFormSchema,
  isRifleComplete,
  type NewStringForm,
  type SightSetting,
} from "../../../../validation";
import { SolverSetting } from "./SolverSetting";

type Props = { onSolved: (setting: SightSetting) => void };

/** The solver's setting and the last elevation, for the form's rifle and distance. */
export const StartingSetting = ({ onSolved }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { control } = useFormContext<NewStringForm>();
  const [faceForm, rifleId, loadId] = useWatch({ control, name: ["face", "rifleId", "loadId"] });
  const rifle = useRecord("rifles", rifleId);
  const load = useRecord("loads", loadId);
  const zeros = useRecords("zeros");
  const strings = useRecords("scoredStrings");
  const sessions = useSessions({ rifleId });
  const face = faceFormSchema.safeParse(faceForm).data;
  if (!face) return null;

  const { distance } = resolveStringFace(face);
  const zero = findLastZero(zeros.values(), loadId);
  const lastElevation =
    rifle && findLastElevation(listSessionStrings(strings.values(), sessions), distance);

  return (
    <>
      <SectionHeader
        title={t("log.scoreBook.editor.startingSetting")}
        detail={t("log.scoreBook.editor.solvedFor", { distance: formatQuantity(distance) })}
      />
      {rifle && isRifleComplete(rifle) && load && zero ? (
        <SolverSetting
          profile={{ rifle, load, zero }}
          distanceM={convertQuantity(distance, "m")}
          onSolved={onSolved}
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
  );
};
