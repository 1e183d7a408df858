import type { ReactElement } from "react";
import { G, Path, Rect, Text as SvgText } from "react-native-svg";

import { useAppTheme } from "../../hooks";
import { FONT_FAMILIES } from "../../theme";
import type { CanvasPoint } from "../impact-canvas/viewport";

/** In points. */
const TAG = { fontSize: 11, characterWidth: 6.6, padding: 3, height: 15 };

type MarkTone = "accent" | "muted" | "wind";

/** The outline in the background colour keeps the line visible on paper of any colour. */
export const OutlinedPath = ({ path, tone }: { path: string; tone: MarkTone }): ReactElement => {
  const { colors } = useAppTheme();

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={colors.background} strokeWidth={tone === "muted" ? 3 : 4} />
      <Path d={path} stroke={colors[tone]} strokeWidth={tone === "muted" ? 1.5 : 2} />
    </G>
  );
};

type TagProps = CanvasPoint & { label: string; tone: MarkTone; isSelected?: boolean };

/** A label that is centred on `x`, `y`. */
export const MarkTag = ({ x, y, label, tone, isSelected }: TagProps): ReactElement => {
  const { colors } = useAppTheme();
  const width = label.length * TAG.characterWidth + 2 * TAG.padding;

  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - TAG.height / 2}
        width={width}
        height={TAG.height}
        fill={isSelected ? colors[tone] : colors.background}
        stroke={colors.background}
      />
      <SvgText
        x={x}
        y={y + TAG.fontSize / 3}
        textAnchor="middle"
        fill={isSelected ? colors.background : colors[tone]}
        fontFamily={FONT_FAMILIES["mono-bold"]}
        fontSize={TAG.fontSize}
      >
        {label}
      </SvgText>
    </G>
  );
};
