import type { LucideIcon } from "lucide-react-native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Text, ThemeScope, type Tone } from "../../../components";
import type { UserPreferences } from "../../../validation";

type ReadoutProps = { icon: LucideIcon; tone: Tone; value: string };

const PreviewReadout = ({ icon, tone, value }: ReadoutProps): ReactElement => (
  <View className="flex-1 flex-row items-center justify-center">
    <Icon icon={icon} tone={tone} size={18} />
    <Text variant="value" tone={tone} maxFontSizeMultiplier={1}>
      {value}
    </Text>
  </View>
);

type Props = { theme: UserPreferences["theme"] };

/** The solver's read-out in the colours of `theme`. `system` shows one half in each of its themes. */
export const ThemePreview = ({ theme }: Props): ReactElement => (
  <View aria-hidden className="h-14 flex-row">
    <ThemeScope themeName={theme === "system" ? "daylight" : theme}>
      <PreviewReadout icon={ArrowUp} tone="accent" value="4.7" />
    </ThemeScope>
    <ThemeScope themeName={theme === "system" ? "phosphor" : theme}>
      <PreviewReadout icon={ArrowRight} tone="wind" value="1.3" />
    </ThemeScope>
  </View>
);
