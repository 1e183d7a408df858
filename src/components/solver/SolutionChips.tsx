import type { ReactElement } from "react";
import { View } from "react-native";

import type { SolverSetup } from "../../hooks";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";
import { useSolutionChips } from "./useSolutionChips";

type Props = { setup: SolverSetup };

export const SolutionChips = ({ setup }: Props): ReactElement | null => {
  const chips = useSolutionChips(setup);
  if (chips.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {chips.map(({ icon, label }) => (
        <View
          key={label}
          className="max-w-full flex-row items-center gap-1 border border-wind px-1.5 py-0.5"
        >
          <Icon icon={icon} tone="wind" size={14} />
          <Text variant="strongCaption" tone="wind" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
};
