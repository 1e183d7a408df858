import { screen } from "@testing-library/react-native";

import { SAMPLE_RECIPE } from "../../../../dev/sample-data/sampleRecipe";
import { MATCH_LOAD, MATCH_RIFLE } from "../../../../dev/sample-data/sampleRifles";
import { pressButton, pressSwitch } from "../../../../test/actions";
import { addProfile } from "../../../../test/factories/profile";
import { renderLoadDetail } from "../../../../test/flows/rifles";

const renderLoad = async () => {
  const rifle = { notes: "Serial 123" };
  const { services } = await renderLoadDetail({
    rifle,
    load: { recipe: SAMPLE_RECIPE, notes: "Private" },
    addRecords: (database) =>
      addProfile(database, { rifle, loadId: "load-2", load: { name: "Second" } }),
  });
  const shareFile = jest.spyOn(services.sharing, "shareFile");

  const readSharedFile = async () =>
    JSON.parse(
      new TextDecoder().decode(await services.fileSystem.readBytes(shareFile.mock.lastCall[0])),
    );
  return { shareFile, readSharedFile };
};

it("shares the rifle, the load and its zero, and nothing else", async () => {
  const { readSharedFile } = await renderLoad();

  await pressButton("Share load");
  await pressButton("Share file");

  expect(await readSharedFile()).toEqual({
    format: "boreline-rifle",
    version: 1,
    rifle: MATCH_RIFLE,
    loads: [MATCH_LOAD],
  });
});

it("includes the recipe once it is turned on", async () => {
  const { readSharedFile } = await renderLoad();
  await pressButton("Share load");
  await pressButton("Share file");

  await pressSwitch("Include the recipe");
  await pressButton("Share file");

  expect((await readSharedFile()).loads[0].recipe).toEqual(SAMPLE_RECIPE);
});

it("shares every load of a rifle", async () => {
  const { readSharedFile } = await renderLoad();
  await pressButton("Back");

  await pressButton("Share rifle");
  await pressButton("Share file");

  expect((await readSharedFile()).loads.map(({ name }) => name)).toEqual([
    "175 gr match",
    "Second",
  ]);
});

it("says when the share sheet fails", async () => {
  const { shareFile } = await renderLoad();
  shareFile.mockRejectedValue(new Error("Simulated share failure"));

  await pressButton("Share load");
  await pressButton("Share file");

  expect(screen.getByText("The file couldn't be shared. Try again.")).toBeVisible();
});
