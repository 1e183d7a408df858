import { sort } from "d3-array";
import type { ReactElement } from "react";
import { Circle, G, Text as SvgText } from "react-native-svg";

import { useAppTheme } from "../../hooks";
import { FONT_FAMILIES } from "../../theme";
import { type ImpactMarker, MARKER_RADIUS } from "./markers";
import type { CanvasPoint, Projection } from "./viewport";

type MarkerTone = "accent" | "muted";

type SymbolProps = CanvasPoint &
  Pick<ImpactMarker, "label" | "isFlyer"> & { tone: MarkerTone; isSelected: boolean };

/** Its props are primitives, so a drag renders only the marker that moves. */
const MarkerSymbol = (props: SymbolProps): ReactElement => {
  const { x, y, label, isFlyer, tone, isSelected } = props;
  const { colors } = useAppTheme();
  const color = colors[isFlyer ? "wind" : tone];
  const fontSize = label.length > 2 ? 9 : 12;

  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={MARKER_RADIUS}
        fill={isSelected ? color : colors.surface}
        fillOpacity={isSelected ? 1 : 0.8}
        stroke={color}
        strokeWidth={tone === "muted" ? 1 : 2}
        strokeDasharray={isFlyer ? "3 3" : undefined}
      />
      <SvgText
        x={x}
        y={y + fontSize / 3}
        fill={isSelected ? colors.background : color}
        fontFamily={FONT_FAMILIES["mono-bold"]}
        fontSize={fontSize}
        textAnchor="middle"
      >
        {label}
      </SvgText>
    </G>
  );
};

type Props = {
  markers: readonly ImpactMarker[];
  projection: Projection;
  tone: MarkerTone;
  selectedId?: number;
};

/** The selected marker is drawn last, over the others. */
export const MarkerLayer = ({ markers, projection, tone, selectedId }: Props): ReactElement => (
  <G>
    {sort(markers, ({ id }) => id === selectedId).map(({ id, impact, label, isFlyer }) => (
      <MarkerSymbol
        key={id}
        {...projection.projectImpact(impact)}
        label={label}
        isFlyer={isFlyer}
        tone={tone}
        isSelected={id === selectedId}
      />
    ))}
  </G>
);
