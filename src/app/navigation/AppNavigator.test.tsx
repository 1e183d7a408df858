import { fireEvent, screen } from "@testing-library/react-native";

import { advanceFrame, fillFields, openTab } from "../../../test/actions";
import { renderSolver } from "../../../test/flows/solver";
import { useSolverDraft } from "../../hooks";
import { ToolsMenuScreen } from "../../screens/tools/tools-menu/ToolsMenuScreen";

jest.mock("../../screens/tools/tools-menu/ToolsMenuScreen", () => ({ ToolsMenuScreen: jest.fn() }));

const ACTIVE_STATE = 2;

/** The native views of the tabs are the outermost `RNSScreen` elements. */
const listTabViews = () =>
  screen.UNSAFE_root.findAll(({ type }) => type === "RNSScreen", { deep: false });

it("leaves one tab active after another gains and loses the focus within one timer tick", async () => {
  await renderSolver();
  await openTab("Log");

  for (const name of ["Solver", "Log"]) {
    fireEvent.press(screen.getByRole("tab", { name }), { nativeEvent: {} });
  }
  await advanceFrame();

  expect(listTabViews().map(({ props }) => props.activityState)).toEqual([0, ACTIVE_STATE]);
});

it("does not render a hidden tab for a change of the solver's inputs", async () => {
  ToolsMenuScreen.mockImplementation(function SolverDraftSubscriber() {
    useSolverDraft();
    return null;
  });
  await renderSolver();
  await openTab("Tools");
  await openTab("Solver");
  ToolsMenuScreen.mockClear();

  await fillFields({ "Target distance": "550" });

  expect(ToolsMenuScreen).not.toHaveBeenCalled();
});
