import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { useAppTheme } from "../../hooks";
import type { Tone } from "../text/Text";

type Props = { icon: LucideIcon; tone?: Tone; size?: number };

const ICON_STYLE = { flexShrink: 0 };

export const Icon = ({ icon: Glyph, tone = "accent", size = 20 }: Props): ReactElement => {
  const { colors } = useAppTheme();
  return <Glyph color={colors[tone]} size={size} style={ICON_STYLE} aria-hidden />;
};
