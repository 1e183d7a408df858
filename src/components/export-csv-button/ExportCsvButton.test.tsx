import { screen } from "@testing-library/react-native";

import { pressButton, pressSwitch, selectOption } from "../../../test/actions";
import { addFieldEntry } from "../../../test/factories/log";
import { addThreeSessions, renderLog } from "../../../test/flows/log";
import { renderSolver } from "../../../test/flows/solver";

const exportLines = async ({ fileSystem, sharing }) => {
  const shareFile = jest.spyOn(sharing, "shareFile");
  await pressButton("Export CSV");
  const text = new TextDecoder().decode(await fileSystem.readBytes(shareFile.mock.lastCall[0]));
  return text.trimEnd().split("\r\n");
};

it("exports the sessions that the filter lists", async () => {
  const { services } = await renderLog({ addRecords: addThreeSessions });
  await selectOption("Filter by venue", "Heath Range");

  const [header, ...rows] = await exportLines(services);

  expect(header).toMatch(
    /^Date,Time,Venue,Rifle,Load,Rounds,Notes,Distances \(m\),Group distances \(m\)/,
  );
  expect(rows).toEqual([
    "2024-03-16,10:30,Heath Range,Match rifle .308,175 gr match,40,,,300,5,54,0.62,,,,,,,",
  ]);
});

it("exports the field log's coordinates only on request", async () => {
  const entry = {
    species: "Roe",
    carcassWeight: { text: "40", unit: "lb" },
    coordinates: { latitude: "51.3105", longitude: "-0.6572" },
  };
  const { services } = await renderLog({
    section: "Field log",
    addRecords: (database) => addFieldEntry(database, entry),
  });
  await pressButton("Report");
  expect((await exportLines(services))[1]).toBe("2024-03-16,17:05,,,Hit,,Roe,,,18.1437,,");

  await pressSwitch(/^Include coordinates/);

  expect((await exportLines(services)).slice(1)).toEqual([
    expect.stringMatching(/,51.3105,-0.6572$/),
  ]);
});

it("exports the drop table as signed numbers", async () => {
  const { services } = await renderSolver();
  await pressButton(/table/i);

  const [header, ...rows] = await exportLines(services);

  expect(header).toBe("Range (m),Elevation up (MIL),Windage right (MIL),Velocity (m/s),Energy (J)");
  expect(rows).toContainEqual(expect.stringMatching(/^100,0,/));
  expect(Number(rows.at(-1).split(",")[1])).toBeGreaterThan(0);
});

it("reports a failed export", async () => {
  const { services } = await renderLog({ addRecords: addThreeSessions });
  jest.spyOn(services.sharing, "shareFile").mockRejectedValue(new Error("No activity"));

  await pressButton("Export CSV");

  expect(screen.getByText(/^The CSV file couldn't be exported/)).toBeVisible();
});
