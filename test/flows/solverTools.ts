import { pressButton } from "../actions";
import { renderSolver } from "./solver";

/** Opens the tool named `title` from Solver home. `options` are those of `renderSolver`. */
export const renderSolverTool = async (title, options) => {
  const view = await renderSolver(options);
  await pressButton(new RegExp(`^${title},`));
  return view;
};
