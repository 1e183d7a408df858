import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import {
  calculatePlotSize,
  changeStringShot,
  findNextSlot,
  getStringFace,
  recordShot,
  scoreShots,
} from "../../../../analytics";
import { FaceCanvas, type MarkerMove } from "../../../../components";
import { useServices } from "../../../../hooks";
import type { Impact, ScoredString } from "../../../../validation";
import { useStringUpdate } from "./useStringUpdate";

/** Leaves the scores and the sight setting in view under the face. */
const WINDOW_HEIGHT_FRACTION = 0.37;

type Props = {
  string: ScoredString;
  selectedIndex: number | undefined;
  onSelect: (shotIndex: number) => void;
};

export const StringPlot = ({ string, selectedIndex, onSelect }: Props): ReactElement => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const updateString = useStringUpdate(string.id);
  const shots = scoreShots(string);
  const canvasProps = {
    face: getStringFace(string),
    plotSize: calculatePlotSize(string),
    height: Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION),
    markers: shots.flatMap(({ impact, label }, id) =>
      impact ? { id, label, impact, isFlyer: false } : [],
    ),
    sighterIds: shots.flatMap(({ role }, id) => (role === "sighter" ? id : [])),
    onSelect,
  };
  if (string.isFinished) return <FaceCanvas {...canvasProps} selectedId={selectedIndex} />;

  const plotShot = (impact: Impact): void => {
    if (updateString((current) => recordShot(current, { impact }))) haptics.playTick();
  };
  const moveShot = ({ id, impact }: MarkerMove): boolean =>
    updateString((current) => changeStringShot(current, id, { impact }));

  const nextSlot = findNextSlot(string);
  const promptKey = nextSlot?.role === "sighter" ? "sighter" : "counting";
  return (
    <FaceCanvas
      {...canvasProps}
      selectedId={selectedIndex ?? shots.length - 1}
      caption={
        nextSlot
          ? t(`log.scoreBook.plot.prompts.${promptKey}`, { label: nextSlot.label })
          : t("log.scoreBook.plot.complete")
      }
      onAdd={nextSlot && plotShot}
      onMove={moveShot}
    />
  );
};
