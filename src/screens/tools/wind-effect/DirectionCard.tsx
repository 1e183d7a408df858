import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Sheet, Text, WindClock } from "../../../components";
import { formatClockDirection, joinSummary } from "../../../units";
import type { Profile } from "../../../validation";
import { DirectionFields } from "./DirectionFields";
import { getDriftDirection } from "./getDriftDirection";

type Props = { profile: Profile; directionDeg: number; onChange: (directionDeg: number) => void };

/** Names the load and the side to which the impact moves, and opens the wind clock. */
export const DirectionCard = ({ profile, directionDeg, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("tools.wind.from", { direction: formatClockDirection(directionDeg) });

  return (
    <>
      <ListRow
        title={title}
        subtitle={t(`tools.wind.driftDirections.${getDriftDirection(directionDeg)}`)}
        detail={joinSummary([profile.rifle.name, profile.load.name])}
        leading={<WindClock directionDeg={directionDeg} size={52} />}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("solver.wind.title")} onClose={() => setIsSheetOpen(false)}>
          <DirectionFields directionDeg={directionDeg} onChange={onChange} />
          <Text variant="caption" tone="muted" className="text-center">
            {t("solver.wind.hint")}
          </Text>
        </Sheet>
      )}
    </>
  );
};
