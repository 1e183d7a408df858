import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Path } from "react-native-svg";

import { SvgLabel } from "../../../components";
import { useAppTheme } from "../../../hooks";

const HEIGHT = 84;
const SCOPE_PATH = "M12 10h30l10 6h32v-8h16v8h28l16 -9h30v30h-30l-16 -9H52l-10 6H12z";
const MOUNTS_PATH = "M62 28v26M72 28v26M112 28v26M122 28v26";
const BARREL_PATH = "M30 54h116v5l84 2v8l-84 2v5H30z";
const AXES_PATH = "M0 22H268M0 65H268";
const DIMENSION_PATH = "M252 24V63M247 31l5 -7l5 7M247 56l5 7l5 -7";

/** A scope over a barrel, with the distance between their axes. The field's hint says the same. */
export const SightHeightDiagram = (): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const labelProps = { x: 276, textAnchor: "start" } as const;

  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 320 ${HEIGHT}`} aria-hidden>
      <Path
        d={SCOPE_PATH + MOUNTS_PATH + BARREL_PATH}
        stroke={colors.muted}
        strokeWidth={2}
        fill={colors.surface}
      />
      <Path d={AXES_PATH} stroke={colors.accent} strokeDasharray="3 4" />
      <Path d={DIMENSION_PATH} stroke={colors.accent} strokeWidth={2} fill="none" />
      <SvgLabel {...labelProps} y={26}>
        {t("rifles.rifleEditor.scope")}
      </SvgLabel>
      <SvgLabel {...labelProps} y={69}>
        {t("rifles.rifleEditor.bore")}
      </SvgLabel>
    </Svg>
  );
};
