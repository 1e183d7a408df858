import type { ReactElement } from "react";
import { Circle, G, Rect } from "react-native-svg";

import type { TargetFace } from "../../analytics";
import { CHART_FONT_SIZE } from "../../charts";
import type { CanvasPoint } from "../../charts/marks";
import { useAppTheme } from "../../hooks";
import { SvgLabel } from "../svg-label/SvgLabel";

type Props = { face: TargetFace; pointsPerMm: number; centre: CanvasPoint };

/** The frame, aiming mark and rings as SVG content. A ring has its score if there is room for it. */
export const FaceRings = ({ face, pointsPerMm, centre }: Props): ReactElement => {
  const { colors, colorScheme } = useAppTheme();
  const isDark = colorScheme === "dark";
  const width = face.frame.widthMm * pointsPerMm;
  const height = face.frame.heightMm * pointsPerMm;
  const radii = face.rings.map(({ diameterMm }) => (diameterMm * pointsPerMm) / 2);

  return (
    <G transform={`translate(${centre.x} ${centre.y})`}>
      <Rect
        x={-width / 2}
        y={-height / 2}
        width={width}
        height={height}
        fill={colors.border}
        opacity={isDark ? 0.3 : 0.12}
      />
      <Circle
        r={(face.aimingMarkDiameterMm * pointsPerMm) / 2}
        fill={isDark ? colors.background : colors.border}
        opacity={isDark ? 1 : 0.33}
      />
      {radii.map((radius, index) => {
        const ringWidth = radius - (radii[index - 1] ?? 0);
        return (
          <G key={index}>
            <Circle r={radius} stroke={colors.muted} fill="none" />
            {ringWidth >= CHART_FONT_SIZE && (
              <SvgLabel
                x={(radius - ringWidth / 2) * Math.SQRT1_2}
                y={(radius - ringWidth / 2) * Math.SQRT1_2 + CHART_FONT_SIZE / 3}
              >
                {face.rings[index].score}
              </SvgLabel>
            )}
          </G>
        );
      })}
    </G>
  );
};
