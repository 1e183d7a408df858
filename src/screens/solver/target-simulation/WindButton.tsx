import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Card,
  DialCard,
  Sheet,
  StaleConditionPrompt,
  Text,
  WindClock,
  WindDirectionDial,
  WindSpeedDial,
} from "../../../components";
import { useSolverDraft } from "../../../hooks";
import { convertQuantity, formatClockDirection, formatQuantity } from "../../../units";
import type { SolverInput } from "../../../validation";

type Props = { input: SolverInput };

/** Edits the solver's wind with dials only, because an invalid field would close the simulation. */
export const WindButton = ({ input }: Props): ReactElement => {
  const { t } = useTranslation();
  const { updateDraft } = useSolverDraft();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("solver.wind.title");
  const speed = formatQuantity(input.windSpeed);
  const directionDeg = convertQuantity(input.windDirection, "°");

  return (
    <>
      <Card
        accessibilityLabel={`${title}: ${speed}, ${formatClockDirection(directionDeg)}`}
        onPress={() => setIsSheetOpen(true)}
        className="items-center justify-center px-1.5 py-1"
      >
        <WindClock directionDeg={directionDeg} size={26} />
        <Text variant="strongCaption" tone="wind">
          {speed}
        </Text>
      </Card>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <StaleConditionPrompt condition="wind" />
          <DialCard label={t("solver.wind.speed")} valueText={speed}>
            <WindSpeedDial
              value={input.windSpeed}
              onChange={(windSpeed) => updateDraft({ windSpeed })}
            />
          </DialCard>
          <WindDirectionDial />
        </Sheet>
      )}
    </>
  );
};
