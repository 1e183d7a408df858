import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { fillFields, getField, openTab, pressButton, pressSwitch } from "../../../../test/actions";
import { failWritesAfter, listStoredRecords } from "../../../../test/factories/database";
import { addLoadTest } from "../../../../test/factories/loadTest";
import {
  openLoadTest,
  PHOTO_PROMPT,
  renderLoadTestList,
  renderRecording,
  saveChargeWithVelocities,
  tapTarget,
} from "../../../../test/flows/loadDevelopment";
import { restartApp } from "../../../../test/renderApp";

const SAVED = { recordedAt: "2027-01-02T12:00:00.000Z" };
const VELOCITY_ERROR = "Enter a velocity from 50 to 1500 m/s.";

it("resumes at the same charge with its entries after a force-quit", async () => {
  const { services } = await renderRecording();
  await pressButton("Next charge");
  await fillFields({ "Shot 2 velocity": "804.5" });
  await tapTarget(3, 5);

  await restartApp(services);
  await openTab("Load Dev");
  await openLoadTest();
  await pressButton("Resume recording");

  expect(screen.getByLabelText("Charge 2 of 3: 41.3 gr")).toBeVisible();
  expect(getField("Shot 2 velocity")).toHaveDisplayValue("804.5");
  expect(screen.getByLabelText("Impact 1: 5 mm high, 3 right")).toBeVisible();
});

it("wraps around in both directions", async () => {
  await renderRecording();

  await pressButton("Previous charge");
  expect(screen.getByLabelText("Charge 3 of 3: 41.6 gr")).toBeVisible();
  await pressButton("Next charge");
  expect(screen.getByLabelText("Charge 1 of 3: 41.0 gr")).toBeVisible();
});

it("opens the next charge at its top", async () => {
  await renderRecording();
  const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo").mockClear();

  await pressButton("Next charge");

  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

it("corrects the distance without leaving the recording", async () => {
  await renderRecording({ currentChargeIndex: 1 });

  await pressButton("Distance shot 100 m");
  await fillFields({ "Distance shot": "200" });
  await pressButton("Save details");

  expect(screen.getByRole("button", { name: "Distance shot 200 m" })).toBeVisible();
  expect(screen.getByLabelText("Charge 2 of 3: 41.3 gr")).toBeVisible();
});

describe("velocity", () => {
  it("shows the error of a value below the minimum only after typing ends", async () => {
    await renderRecording();

    await fillFields({ "Shot 1 velocity": "8" });
    expect(screen.queryByText(VELOCITY_ERROR)).toBeNull();
    fireEvent(getField("Shot 1 velocity"), "blur");

    expect(screen.getByText(VELOCITY_ERROR)).toBeVisible();
  });

  it("keeps an invalid text and points to it from other charges", async () => {
    await renderRecording();
    await fillFields({ "Shot 1 velocity": "8011" });

    await pressButton("Next charge");
    expect(screen.getByText(/isn't valid and is left out: check 41\.0 gr/)).toBeVisible();
    await pressButton("Previous charge");

    expect(getField("Shot 1 velocity")).toHaveDisplayValue("8011");
    expect(screen.getByText(VELOCITY_ERROR)).toBeVisible();
  });

  it("applies the unit of the first field to the empty fields", async () => {
    await renderRecording();

    await pressButton("Shot 1 velocity unit: m/s");
    await pressButton("Next charge");

    expect(getField("Shot 3 velocity unit: fps")).toBeVisible();
  });
});

describe("saving", () => {
  it("asks first if shots are missing", async () => {
    await renderRecording();

    await saveChargeWithVelocities(["801"]);
    expect(screen.getByText("2 shots of 41.0 gr have no velocity and no impact.")).toBeVisible();
    await pressButton("Save anyway");

    expect(screen.getByText(PHOTO_PROMPT)).toBeVisible();
  });

  it("does not ask if each shot has a velocity or an impact", async () => {
    await renderRecording({ charges: [{ shots: [{}, {}, { impact: [0, 0] }] }] });

    await saveChargeWithVelocities(["801", "804"]);

    expect(screen.getByText(PHOTO_PROMPT)).toBeVisible();
  });

  it("asks about a velocity that is far from the others", async () => {
    await renderRecording();

    await saveChargeWithVelocities(["801", "80", "799"]);

    expect(screen.getByText("A velocity is far from the others: check 41.0 gr.")).toBeVisible();
  });

  it("survives a cancelled camera", async () => {
    const { services } = await renderRecording({ failures: { camera: "cancelled" } });
    await saveChargeWithVelocities(["801", "804", "799"]);

    await pressButton("Yes");

    expect(listStoredRecords(services, "chargeResults")[0].recordedAt).toBeDefined();
    expect(screen.getByLabelText("Charge 2 of 3: 41.3 gr")).toBeVisible();
  });

  it("keeps the photo, and reopens the test, if Android ends the app behind the camera", async () => {
    const { services } = await renderRecording();
    services.camera.takePhoto = () => new Promise(() => undefined);
    await saveChargeWithVelocities(["801", "804", "799"]);
    await pressButton("Yes");

    services.fileSystem.writeBase64("file:///cache/rn_image_picker_lib_temp_1.jpg", "AAAA");
    await restartApp(services);

    expect(listStoredRecords(services, "chargeResults")[0].photoNames).toHaveLength(1);
    expect(screen.getByLabelText("Charge 2 of 3: 41.3 gr")).toBeVisible();
  });

  it("shows the photo of the final prompt on the result", async () => {
    await renderRecording({ type: "ladder", charges: [{}, SAVED, SAVED] });
    await saveChargeWithVelocities(["801"]);

    await pressButton("Yes");

    expect(screen.getByRole("heading", { name: "Ladder result" })).toBeVisible();
    expect(screen.getByRole("button", { name: "View photo 1" })).toBeVisible();
  });

  it("finishes a test whose velocities are all entered with one tap", async () => {
    const charges = Array(3).fill({ shots: [{ velocity: 801 }] });
    const { services } = await renderRecording({ type: "ladder", charges });

    await pressButton("Finish test");

    expect(listStoredRecords(services, "loadTests")).toMatchObject([{ status: "recorded" }]);
    expect(screen.getByText(PHOTO_PROMPT)).toBeVisible();
  });

  it("stays on the charge if the write fails", async () => {
    const { services } = await renderRecording({
      type: "ladder",
      charges: [{ shots: [{ velocity: 801 }] }],
    });
    failWritesAfter(services.keyValueStore, 0);

    await pressButton("Save charge");

    expect(screen.getByText(/couldn't be saved/)).toBeVisible();
    expect(getField("Shot 1 velocity")).toHaveDisplayValue("801");
  });
});

describe("pressure signs", () => {
  it("warn on heavier charges", async () => {
    await renderRecording();

    await pressSwitch("Pressure signs");
    await pressButton("Next charge");

    expect(screen.getByText(/^Pressure signs at 41\.0 gr\. Don't fire/)).toBeVisible();
  });

  it("warn in another test of the load and powder", async () => {
    const ladder = { id: "ladder", type: "ladder", charges: [{ hasPressureSigns: true }] };
    await renderLoadTestList({
      addRecords: (database) => [{}, ladder].forEach((options) => addLoadTest(database, options)),
    });

    await pressButton(/^OCW · /);
    await pressButton("Resume recording");

    expect(screen.getByText(/^Pressure signs at 41\.0 gr \(Ladder of .*Don't fire/)).toBeVisible();
  });

  it("can end the test with the rest unfired", async () => {
    await renderRecording();
    await fillFields({ "Shot 1 velocity": "801" });

    await pressButton("Stop here");
    await pressButton("End test");
    await pressButton("No");

    expect(screen.getByLabelText(/^Charge 41\.0 gr, Avg 801 m\/s/)).toBeVisible();
    expect(screen.getByText("Not fired: 41.3, 41.6 gr.")).toBeVisible();
  });
});
