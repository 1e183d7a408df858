import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../../../../test/actions";
import { addSession, createSessionGroup } from "../../../../test/factories/log";
import { createAlignment } from "../../../../test/factories/photoMeasurement";
import { addThreeSessions, listButtonLabels, renderLog } from "../../../../test/flows/log";

const renderSessionDetail = async () => {
  await renderLog({ addRecords: addThreeSessions });
  await pressButton(/2 Mar 2024/);
};

it("keeps the unit of each group when the units differ", async () => {
  const imperialGroup = {
    distance: { text: "100", unit: "yd" },
    size: { text: "1.8", unit: "in" },
    shotCount: 3,
  };
  const groups = [createSessionGroup(20, 100), imperialGroup];
  await renderLog({ addRecords: (database) => addSession(database, { groups }) });

  await pressButton(/16 Mar 2024/);

  expect(
    screen.getByLabelText("Range 100 yd, Shots 3, Size 1.8 in, MOA 1.72, MIL 0.50"),
  ).toBeVisible();
});

it("shows the clicks that move a measured group onto the aim point", async () => {
  // The centre is 20 mm right and 60 mm low, which is 0.1 and 0.3 MIL at 200 m.
  const impacts = [-50, -70].map((y) => ({ x: 20, y }));
  const photoMeasurement = { alignment: createAlignment(), impacts };
  const groups = [{ ...createSessionGroup(20, 200, 2), photoMeasurement }];
  await renderLog({
    addRecords: (database) => addSession(database, { rifleId: "rifle-1", groups }),
  });

  await pressButton(/16 Mar 2024/);

  expect(screen.getByLabelText("Dial to aim point: U 3, L 1 clicks of 0.1 MIL")).toBeVisible();
});

it("shows an edit after saving", async () => {
  await renderSessionDetail();

  await pressButton("Edit session");
  await fillFields({ "Rounds fired": "25", "Group 1 distance": "200" });
  await pressButton("Save session");

  expect(screen.getByLabelText("Rounds 25")).toBeVisible();
  expect(screen.getByLabelText("Best group 0.34 MOA")).toBeVisible();
});

it("shows only the conditions that were entered", async () => {
  const conditions = { windDirection: { text: "270", unit: "°" } };
  await renderLog({ addRecords: (database) => addSession(database, { conditions }) });

  await pressButton(/16 Mar 2024/);

  expect(screen.getByLabelText("Wind direction: 9 o'clock")).toBeVisible();
  expect(screen.queryByText("Temperature")).toBeNull();
});

it("deletes the session after the confirmation", async () => {
  await renderSessionDetail();

  await pressButton("Delete session");
  await pressButton("Delete");

  expect(listButtonLabels(/rounds/)).toEqual([
    expect.stringContaining("16 Mar 2024"),
    expect.stringContaining("10 Feb 2024"),
  ]);
});

it("heads a session without a venue or rifle with its date", async () => {
  await renderLog({ addRecords: addSession });

  await pressButton(/16 Mar 2024/);

  expect(screen.getByText("16 Mar 2024")).toBeVisible();
  expect(screen.queryByText("No venue")).toBeNull();
});
