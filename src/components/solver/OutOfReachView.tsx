import type { ReactElement } from "react";

import type { SolverSetup } from "../../hooks";
import { NoSolutionView } from "./NoSolutionView";
import { useOutOfReachMessage } from "./useOutOfReachMessage";

type Props = { setup: SolverSetup };

export const OutOfReachView = ({ setup }: Props): ReactElement => (
  <NoSolutionView message={useOutOfReachMessage(setup)} />
);
