import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { SolverSetup } from "../../../hooks";
import { NoSolutionCard } from "./NoSolutionCard";
import { SolutionCard } from "./SolutionCard";

type Props = { setup: SolverSetup | undefined; errors: readonly string[] };

/** `errors` take the height of the last solution, so that the field being typed in does not move. */
export const SolutionArea = ({ setup, errors }: Props): ReactElement => {
  const [solutionHeight, setSolutionHeight] = useState(0);

  return (
    <View
      style={{ minHeight: setup ? 0 : solutionHeight }}
      onLayout={({ nativeEvent }) => setup && setSolutionHeight(nativeEvent.layout.height)}
    >
      {setup ? <SolutionCard setup={setup} /> : <NoSolutionCard messages={errors} />}
    </View>
  );
};
