import { act, fireEvent, screen } from "@testing-library/react-native";

import { advanceFrame, openTab, pressButton } from "../actions";
import { addSession, addVenue, createLocalTimestamp, createSessionGroup } from "../factories/log";
import { addProfile, setSolverFields } from "../factories/profile";
import { renderApp } from "../renderApp";

/** Two rifles, of which "Match rifle .308" is selected, with the solver at 600 m in a 4 m/s wind. */
export const addLogProfiles = (database) => {
  addProfile(database, {
    rifleId: "rifle-2",
    loadId: "load-2",
    rifle: { name: "Stalking rifle" },
    load: { name: "Soft point" },
  });
  addProfile(database);
  setSolverFields(database, { distance: "600", windSpeed: "4" });
};

/** The match rifle at both venues in March 2024, and the stalking rifle at one in February. */
export const addThreeSessions = (database) => {
  const matchProfile = { rifleId: "rifle-1", loadId: "load-1" };
  addVenue(database);
  addVenue(database, { id: "venue-2", name: "Quarry Club" });
  addSession(database, {
    ...matchProfile,
    venueId: "venue-1",
    groups: [createSessionGroup(54, 300)],
  });
  addSession(database, {
    id: "session-2",
    date: createLocalTimestamp("2024-02-10T09:00"),
    rifleId: "rifle-2",
    venueId: "venue-2",
    roundCount: 12,
  });
  addSession(database, {
    ...matchProfile,
    id: "session-3",
    date: createLocalTimestamp("2024-03-02T14:00"),
    venueId: "venue-2",
    roundCount: 21,
    groups: [createSessionGroup(20, 100)],
  });
};

const SECTIONS_BY_TITLE = { "Field log": "fieldLog", Venues: "venues" };

export const renderLog = async ({ section, addRecords, failures } = {}) => {
  const view = await renderApp({
    failures,
    addRecords: (database) => {
      addLogProfiles(database);
      database.updatePreferences({ logSection: SECTIONS_BY_TITLE[section] });
      addRecords?.(database);
    },
  });
  await openTab("Log");
  return view;
};

export const listButtonLabels = (name) =>
  screen.queryAllByRole("button", { name }).map((button) => button.props.accessibilityLabel);

/** `label` is "Date" or "Time". Only iOS shows the picker in a sheet. */
export const pickDateTime = async (label, text) => {
  await pressButton(new RegExp(`^${label}:`));
  fireEvent(screen.getByLabelText(/^Pick a/), "change", { target: { value: text } });
  await advanceFrame();
  if (screen.queryByRole("button", { name: "Done" })) await pressButton("Done");
};

/** Makes location requests wait until the returned `resolveLocation(result)` is called. */
export const deferLocation = (services) => {
  let resolveRequest;
  services.location.getCurrentFix = () => new Promise((resolve) => (resolveRequest = resolve));

  return async (result) => {
    await act(async () => resolveRequest(result));
    await advanceFrame();
  };
};
