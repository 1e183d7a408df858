import { i18n } from "../../../../i18n";
import type { StageCard, StageCardRow } from "../../../../services/reports/stages";

/** For screen readers: "Target 3, 590 m, Coyote, Dial up 4.5 MIL, Hold R 1.0 in 3 m/s, …". */
export const describeStageRow = (
  { number, distance, description, figures }: StageCardRow,
  headings: StageCard["headings"],
): string => {
  const figureTexts = figures
    ? [
        `${headings.elevation.title} ${figures.elevation} ${headings.elevation.unit}`,
        figures.elevationNote,
        ...headings.windages.map(({ title, unit }, index) =>
          i18n.t("solver.stages.card.windageLabel", {
            title,
            angle: figures.windages[index],
            speed: unit,
          }),
        ),
        figures.lead,
      ]
    : [i18n.t("solver.stages.card.outOfReach")];

  return [
    `${headings.distance.title} ${number}`,
    `${distance} ${headings.distance.unit}`,
    description,
    ...figureTexts,
  ]
    .filter(Boolean)
    .join(", ");
};
