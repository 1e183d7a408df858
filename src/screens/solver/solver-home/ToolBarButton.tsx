import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { Icon, Pressable, Text } from "../../../components";

type Props = { icon: LucideIcon; label: string; onPress: () => void };

/** Five labels of six characters fit the smallest phone up to this scale. */
const MAXIMUM_LABEL_FONT_SCALE = 1.1;

export const ToolBarButton = ({ icon, label, onPress }: Props): ReactElement => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={() => onPress()}
    className="min-h-14 flex-1 items-center justify-center gap-0.5 bg-surface pb-1 pt-2 active:opacity-60"
  >
    <Icon icon={icon} />
    <Text variant="label" tone="accent" maxFontSizeMultiplier={MAXIMUM_LABEL_FONT_SCALE}>
      {label}
    </Text>
  </Pressable>
);
