import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { listScatterPoints, type ScatterPoint } from "../../../analytics";
import type { HitTarget, ImpactCovariance } from "../../../ballistics";
import { useAppTheme, useMeasuredWidth } from "../../../hooks";

const HEIGHT = 140;
const PADDING = 4;
const CARD_INSET = 28;

/** The drawing spans at least this many standard deviations on each axis. */
const DEVIATION_SPAN = 6;

const DOT_PATH = "m-2 0a2 2 0 1 0 4 0a2 2 0 1 0 -4 0z";

type Props = { covariance: ImpactCovariance; target: HitTarget };

/** The target with likely impacts: filled for a hit, and hollow for a miss. */
export const ScatterDrawing = ({ covariance, target }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width, onLayout } = useMeasuredWidth(CARD_INSET);
  const points = listScatterPoints(covariance, target);
  const [widthMm, heightMm] =
    target.shape === "circle"
      ? [target.diameterMm, target.diameterMm]
      : [target.widthMm, target.heightMm];
  const scale = Math.min(
    (width - 2 * PADDING) / Math.max(widthMm, DEVIATION_SPAN * Math.sqrt(covariance.xx)),
    (HEIGHT - 2 * PADDING) / Math.max(heightMm, DEVIATION_SPAN * Math.sqrt(covariance.yy)),
  );
  const outline = { stroke: colors.text, strokeWidth: 2, fill: colors.muted, fillOpacity: 0.12 };

  const createDotsPath = (dots: ScatterPoint[]): string =>
    dots
      .map(({ xMm, yMm }) => `M${(xMm * scale).toFixed(1)} ${(-yMm * scale).toFixed(1)}${DOT_PATH}`)
      .join("");

  return (
    <View
      accessible
      role="img"
      aria-label={t(
        `solver.hitChance.scatterSummaries.${covariance.xx >= covariance.yy ? "wide" : "tall"}`,
      )}
      onLayout={onLayout}
    >
      <Svg
        width={width}
        height={HEIGHT}
        viewBox={`${-width / 2} ${-HEIGHT / 2} ${width} ${HEIGHT}`}
      >
        {target.shape === "circle" ? (
          <Circle r={(widthMm * scale) / 2} {...outline} />
        ) : (
          <Rect
            x={(-widthMm * scale) / 2}
            y={(-heightMm * scale) / 2}
            width={widthMm * scale}
            height={heightMm * scale}
            {...outline}
          />
        )}
        <Path d={createDotsPath(points.filter(({ isHit }) => isHit))} fill={colors.accent} />
        <Path
          d={createDotsPath(points.filter(({ isHit }) => !isHit))}
          fill="none"
          stroke={colors.wind}
        />
      </Svg>
    </View>
  );
};
