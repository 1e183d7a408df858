import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native-svg";

import { CHART_FONT_SIZE } from "../../charts";
import { useAppTheme } from "../../hooks";
import { FONT_FAMILIES } from "../../theme";

/** The text of a drawing. By default it is muted and centred on `x`. */
export const SvgLabel = (props: TextProps): ReactElement => (
  <Text
    fill={useAppTheme().colors.muted}
    fontFamily={FONT_FAMILIES.mono}
    fontSize={CHART_FONT_SIZE}
    textAnchor="middle"
    {...props}
  />
);
