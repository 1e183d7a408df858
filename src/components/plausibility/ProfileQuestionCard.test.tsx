import { screen } from "@testing-library/react-native";

import { PELLET_LOAD } from "../../../dev/sample-data/sampleRifles";
import { pressButton } from "../../../test/actions";
import { listStoredRecords } from "../../../test/factories/database";
import { renderSolver } from "../../../test/flows/solver";
import { restartApp } from "../../../test/renderApp";

it("asks about a stored rifle and then its load, and stores each correction", async () => {
  const { services } = await renderSolver({
    rifle: { sightHeight: { text: "1.5", unit: "mm" } },
    load: { ...PELLET_LOAD, muzzleVelocity: { text: "780", unit: "m/s" } },
  });

  await pressButton("Use 1.5 in");
  await pressButton("Use 780 fps");

  expect(listStoredRecords(services, "rifles")[0].sightHeight).toEqual({ text: "1.5", unit: "in" });
  expect(listStoredRecords(services, "loads")[0].muzzleVelocity).toEqual({
    text: "780",
    unit: "fps",
  });
});

it("flags a stored load across restarts until the user keeps its value", async () => {
  const { services } = await renderSolver({ load: { bc: ".505" } });
  await restartApp(services);

  await pressButton("Keep G7");
  await restartApp(services);

  expect(screen.queryByRole("button", { name: "Keep G7" })).toBeNull();
  expect(listStoredRecords(services, "loads")).toMatchObject([{ bc: ".505", dragModel: "G7" }]);
});
