import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { WindBracket } from "../../../../analytics/solver/stages";
import { Card, Readout, Sheet, WindClock } from "../../../../components";
import { formatClockDirection, joinSummary } from "../../../../units";
import { WindBracketFields } from "./WindBracketFields";

const CLOCK_SIZE = 52;

type Props = { bracket: WindBracket; directionDeg: number };

export const WindBracketCard = ({ bracket, directionDeg }: Props): ReactElement => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [low, high] = bracket;
  const title = t("solver.wind.title");
  const speeds = t("solver.stages.span", { start: low.text, end: high.text });
  const direction = formatClockDirection(directionDeg);

  return (
    <>
      <Card
        accessibilityLabel={`${title}: ${speeds} ${high.unit}, ${direction}`}
        onPress={() => setIsSheetOpen(true)}
        className="flex-row items-center gap-2 py-1.5"
      >
        <View className="flex-1" aria-hidden>
          <Readout
            label={joinSummary([title, direction])}
            value={speeds}
            unit={high.unit}
            tone="wind"
          />
        </View>
        <WindClock directionDeg={directionDeg} size={CLOCK_SIZE} />
      </Card>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <WindBracketFields initialBracket={bracket} />
        </Sheet>
      )}
    </>
  );
};
