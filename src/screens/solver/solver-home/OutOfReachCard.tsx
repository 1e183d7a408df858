import type { ReactElement } from "react";

import { useOutOfReachMessage } from "../../../components";
import type { SolverSetup } from "../../../hooks";
import { NoSolutionCard } from "./NoSolutionCard";

type Props = { setup: SolverSetup };

export const OutOfReachCard = ({ setup }: Props): ReactElement => (
  <NoSolutionCard messages={[useOutOfReachMessage(setup)]} />
);
