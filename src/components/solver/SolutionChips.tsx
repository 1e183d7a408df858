import type { ReactElement } from "react";
import { View } from "react-native";

import type { SolverSetup } from "../../hooks";
import type { Load } from "../../validation";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";
import { listOffsetChips, type SolutionChip, useSolutionChips } from "./useSolutionChips";

const ChipRow = ({ chips }: { chips: readonly SolutionChip[] }): ReactElement | null => {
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

export const SolutionChips = ({ setup }: { setup: SolverSetup }): ReactElement => (
  <ChipRow chips={useSolutionChips(setup)} />
);

/** Only the active offsets, for figures that do not use all of the solver's conditions. */
export const OffsetChips = ({ load }: { load: Load }): ReactElement => (
  <ChipRow chips={listOffsetChips(load)} />
);
