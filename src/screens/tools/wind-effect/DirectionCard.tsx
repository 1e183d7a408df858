import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SheetRow, Text, WindClock } from "../../../components";
import { formatClockDirection, joinSummary } from "../../../units";
import type { Profile } from "../../../validation";
import { DirectionFields } from "./DirectionFields";
import { getDriftDirection } from "./getDriftDirection";

type Props = { profile: Profile; directionDeg: number; onChange: (directionDeg: number) => void };

/** Names the load and the side to which the impact moves, and opens the wind clock. */
export const DirectionCard = ({ profile, directionDeg, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const title = t("tools.wind.from", { direction: formatClockDirection(directionDeg) });

  return (
    <SheetRow
      title={title}
      subtitle={t(`tools.wind.driftDirections.${getDriftDirection(directionDeg)}`)}
      detail={joinSummary([profile.rifle.name, profile.load.name])}
      leading={<WindClock directionDeg={directionDeg} size={52} />}
      sheetTitle={t("solver.wind.title")}
      renderSheet={() => (
        <>
          <DirectionFields directionDeg={directionDeg} onChange={onChange} />
          <Text variant="caption" tone="muted" className="text-center">
            {t("solver.wind.hint")}
          </Text>
        </>
      )}
    />
  );
};
