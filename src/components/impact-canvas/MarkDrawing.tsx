import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import {
  type CanvasSize,
  createMarkDrawing,
  TAG_FONT_SIZE,
  type TagLayout,
  type TargetMark,
} from "../../charts/marks";
import { useAppTheme } from "../../hooks";
import { FONT_FAMILIES } from "../../theme";
import { SvgLabel } from "../svg-label/SvgLabel";

type Props = { marks: readonly TargetMark[]; size: CanvasSize; tagLayout: TagLayout };

/** The content of an `Svg` of `size`. */
export const MarkDrawing = ({ marks, size, tagLayout }: Props): ReactElement => {
  const { colors } = useAppTheme();
  const { paths, texts } = createMarkDrawing(marks, size, tagLayout, colors);

  return (
    <G testID="mark-drawing" strokeLinecap="round" strokeLinejoin="round">
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
      {texts.map(({ label, ...textProps }, index) => (
        <SvgLabel
          key={index}
          {...textProps}
          fontFamily={FONT_FAMILIES["mono-bold"]}
          fontSize={TAG_FONT_SIZE}
        >
          {label}
        </SvgLabel>
      ))}
    </G>
  );
};
