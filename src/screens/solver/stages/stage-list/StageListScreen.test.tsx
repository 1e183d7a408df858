import { screen } from "@testing-library/react-native";
import { range } from "d3-array";

import { fillFields, getField, pressButton } from "../../../../../test/actions";
import { addVenue } from "../../../../../test/factories/log";
import { addProfile } from "../../../../../test/factories/profile";
import { createTarget } from "../../../../../test/factories/stage";
import { renderApp } from "../../../../../test/renderApp";
import { saveRecords } from "../../../../services/storage";

/** Stages 1 to 7. Only stage 3 has a venue. */
const renderStageList = async () => {
  const stages = range(1, 8).map((number) => ({
    id: `stage-${number}`,
    name: `Stage ${number}`,
    venueId: number === 3 ? "venue-1" : undefined,
    targets: [createTarget(500), createTarget(300)],
  }));
  await renderApp({
    addRecords: (database) => {
      addProfile(database);
      addVenue(database, { id: "venue-1", name: "North Wood" });
      saveRecords(database, "stages", stages);
    },
  });
  await pressButton("Stages");
};

it("finds a stage by its venue", async () => {
  await renderStageList();

  await fillFields({ "Search stages": "wood" });

  expect(screen.getByRole("button", { name: /^Stage \d/ })).toHaveAccessibleName(
    "Stage 3, North Wood, 2 targets · 300 to 500 m",
  );
});

it("names a new stage with the number of a deleted one", async () => {
  await renderStageList();
  await pressButton(/^Stage 2,/);
  await pressButton("Delete stage");
  await pressButton("Delete");

  await pressButton("Add stage");

  expect(getField("Name")).toHaveDisplayValue("Stage 2");
});
