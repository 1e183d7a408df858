import { openTab, pressButton, pressSegment } from "../actions";
import { addProfile, setSolverFields } from "../factories/profile";
import { renderApp } from "../renderApp";

/**
 * Renders Solver home with a load, by default at 600 m in a 4 m/s wind from 3 o'clock. For those
 * defaults py-ballisticcalc gives a path of −2801 mm, a drift of −796 mm, 518 m/s and 0.905 s.
 */
export const renderSolver = ({ fields, failures, ...profile } = {}) =>
  renderApp({
    failures,
    addRecords: (database) => {
      addProfile(database, profile);
      setSolverFields(database, { distance: "600", windSpeed: "4", humidity: "0", ...fields });
    },
  });

export const openLoadEditor = async () => {
  await pressButton(/^Selected load/);
  await pressButton("Edit load");
};

export const openRifleDetail = async (name = /^Match rifle/) => {
  await pressButton(/^Selected load/);
  await pressButton("All rifles");
  await pressButton(name);
};

/** Changes the setting in the More tab, then opens the tab named `returnTabName`. */
export const selectUnitSystem = async (name, returnTabName = "Solver") => {
  await openTab("More");
  await pressButton(/^Settings/);
  await pressSegment(name);
  await pressButton("Back");
  await openTab(returnTabName);
};

/** Opens the tool named `title` from Solver home. `options` are those of `renderSolver`. */
export const renderSolverTool = async (title, options) => {
  const view = await renderSolver(options);
  await pressButton("All");
  await pressButton(new RegExp(`^${title},`));
  return view;
};
