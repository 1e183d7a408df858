import type { ReactElement, ReactNode } from "react";
import Svg from "react-native-svg";

import { Card, SvgLabel, Text } from "../../../../components";

type Props = { caption: string; children: ReactNode };

/** `children` are SVG elements in a 300 × 120 view box. */
export const FigureFrame = ({ caption, children }: Props): ReactElement => (
  <Card className="gap-2">
    <Svg width="100%" height={120} viewBox="0 0 300 120" aria-hidden>
      {children}
    </Svg>
    <Text variant="caption" tone="muted">
      {caption}
    </Text>
  </Card>
);

type LabelProps = { x: number; y: number; color: string; text: string };

export const FigureLabel = ({ x, y, color, text }: LabelProps): ReactElement => (
  <SvgLabel x={x} y={y} fill={color} fontSize={14}>
    {text}
  </SvgLabel>
);
