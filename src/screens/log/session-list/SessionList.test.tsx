import { screen } from "@testing-library/react-native";

import { fillFields, pressButton, pressSegment, selectOption } from "../../../../test/actions";
import { addThreeSessions, listButtonLabels, renderLog } from "../../../../test/flows/log";

const renderSessions = () => renderLog({ addRecords: addThreeSessions });
const listRows = () => listButtonLabels(/rounds/);

it("lists sessions newest first, under the total of their month", async () => {
  await renderSessions();

  expect(listRows()).toEqual([
    "Heath Range · 16 Mar 2024 · Match rifle .308 · 40 rounds · 300 m · best 0.62 MOA",
    "Quarry Club · 2 Mar 2024 · Match rifle .308 · 21 rounds · 100 m · best 0.69 MOA",
    "Quarry Club · 10 Feb 2024 · Stalking rifle · 12 rounds",
  ]);
  expect(screen.getByRole("heading", { name: "March 2024" })).toBeVisible();
  expect(screen.getByText("61 rounds")).toBeVisible();
});

it("combines the rifle and venue filters", async () => {
  await renderSessions();

  await selectOption("Filter by rifle", "Match rifle .308");
  await selectOption("Filter by venue", "Quarry Club");

  expect(listRows()).toEqual([expect.stringContaining("2 Mar 2024")]);
});

it("totals the sessions of a filtered list", async () => {
  await renderSessions();

  await selectOption("Filter by venue", "Quarry Club");

  expect(screen.getByLabelText("Rounds 33")).toBeVisible();
  expect(screen.getByLabelText("Sessions 2")).toBeVisible();
});

describe("a session logged from a filtered list", () => {
  const startFilteredSession = async () => {
    await renderSessions();
    await selectOption("Filter by rifle", "Stalking rifle");
    await selectOption("Filter by venue", "Quarry Club");
    await pressButton("Log a session");
    await fillFields({ "Rounds fired": "7" });
  };

  it("starts from the filter", async () => {
    await startFilteredSession();

    await pressButton("Save session");

    expect(listRows()).toHaveLength(2);
    expect(listRows()).toContainEqual(
      expect.stringMatching(/^Quarry Club.*Stalking rifle · 7 rounds/),
    );
  });

  it("clears a filter that would hide it", async () => {
    await startFilteredSession();
    await selectOption("Venue", "Heath Range");

    await pressButton("Save session");

    expect(listRows()).toContainEqual(expect.stringMatching(/^Heath Range.*7 rounds/));
  });
});

it("offers to clear filters that match no session", async () => {
  await renderSessions();
  await selectOption("Filter by rifle", "Stalking rifle");
  await selectOption("Filter by venue", "Heath Range");
  expect(screen.getByText("No sessions match")).toBeVisible();

  await pressButton("Clear filters");

  expect(listRows()).toHaveLength(3);
});

it("keeps the sessions and drops the filter of a deleted venue", async () => {
  await renderSessions();
  await selectOption("Filter by venue", "Heath Range");
  await pressSegment("Venues");
  await pressButton(/^Heath Range/);

  await pressButton("Delete venue");
  await pressButton("Delete");
  await pressSegment("Sessions");

  expect(listRows()).toHaveLength(3);
  expect(listRows()[0]).toMatch(/^Match rifle \.308 · 16 Mar 2024 · 40 rounds/);
});

it("names the sessions in a venue's history after their rifles", async () => {
  await renderLog({ section: "Venues", addRecords: addThreeSessions });

  await pressButton(/^Quarry Club/);

  expect(listRows()).toEqual([
    "Match rifle .308 · 2 Mar 2024 · 21 rounds · 100 m · best 0.69 MOA",
    "Stalking rifle · 10 Feb 2024 · 12 rounds",
  ]);
});
