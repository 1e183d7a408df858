import type { ReactElement } from "react";

import type { SolverSetup } from "../../hooks";
import { NoSolutionCard } from "./NoSolutionCard";
import { useOutOfReachMessage } from "./useOutOfReachMessage";

type Props = { setup: SolverSetup };

export const OutOfReachCard = ({ setup }: Props): ReactElement => (
  <NoSolutionCard messages={[useOutOfReachMessage(setup)]} />
);
