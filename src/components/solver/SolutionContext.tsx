import type { ReactElement } from "react";
import { View } from "react-native";

import type { SolverSetup } from "../../hooks";
import { describeLoad, describeSolverInput } from "../../services/reports";
import { bindSummaryParts } from "../../units";
import { Text } from "../text/Text";
import { SolutionChips } from "./SolutionChips";

type Props = { setup: SolverSetup };

/** Names the rifle, load and conditions that a screen's figures were solved for. */
export const SolutionContext = ({ setup }: Props): ReactElement => {
  const { rifle, load, zero } = setup.profile;

  return (
    <View className="gap-1.5 border-l-2 border-border pl-2.5">
      <View accessible>
        <Text variant="strongCaption">{rifle.name}</Text>
        <Text variant="caption" tone="muted">
          {bindSummaryParts(describeLoad(load, zero, load.name))}
        </Text>
        <Text variant="caption" tone="muted">
          {bindSummaryParts(describeSolverInput(setup.input))}
        </Text>
      </View>
      <SolutionChips setup={setup} />
    </View>
  );
};
