import { screen, userEvent } from "@testing-library/react-native";

import { openTab, pressButton, selectOption } from "../../../../../test/actions";
import { writePickedFile } from "../../../../../test/factories/backup";
import { listStoredRecords } from "../../../../../test/factories/database";
import { createLocalTimestamp, createSession } from "../../../../../test/factories/log";
import {
  RESAVED_SHOT_MARKER_LINES,
  SHOT_MARKER_LINES,
} from "../../../../../test/factories/shotMarkerFile";
import { renderApp } from "../../../../../test/renderApp";
import { saveRecord } from "../../../../services/storage";

const createDocument = ({ fileSystem }, lines) => ({
  temporaryUri: writePickedFile(fileSystem, lines.join("\n")),
  fileName: "export.csv",
});

const pickFile = async (services, lines) => {
  jest
    .spyOn(services.documentPicker, "pickDocument")
    .mockResolvedValueOnce(createDocument(services, lines));
  await pressButton("Import ShotMarker file");
  await pressButton("Choose file");
};

const pickString = async () => {
  await userEvent.press(screen.getByRole("checkbox", { name: /Right shooter/ }));
  await pressButton("Next");
};

const renderDetails = async (lines, addRecords) => {
  const { services } = await renderApp({ addRecords });
  await openTab("Log");
  await pressButton("Score a string");
  await pickFile(services, lines);
  await pickString();
  return { services };
};

it("imports the picked shooter's string into a new session, and only once", async () => {
  const { services } = await renderDetails(SHOT_MARKER_LINES);

  await pressButton("Import");
  expect(screen.getByLabelText("Rounds 3")).toBeVisible();
  expect(screen.getByRole("button", { name: "1000 yd · 1 and 2 · 19-1X · Pairs" })).toBeVisible();

  await pickFile(services, SHOT_MARKER_LINES);
  expect(screen.getByRole("checkbox", { name: /Right shooter.*Already in/ })).toBeDisabled();
});

it("adds to the session of that day without counting its rounds twice", async () => {
  const { services } = await renderDetails(SHOT_MARKER_LINES, (database) =>
    saveRecord(database, "shootingSessions", createSession({ roundCount: 40 })),
  );

  await pressButton("Import");

  expect(listStoredRecords(services, "scoredStrings")).toMatchObject([{ sessionId: "session-1" }]);
  expect(listStoredRecords(services, "shootingSessions")).toMatchObject([{ roundCount: 40 }]);
});

it("keeps the file's day when it is opened from a session of another", async () => {
  const session = createSession({ date: createLocalTimestamp("2024-04-01T10:00") });
  const { services } = await renderApp({
    addRecords: (database) => saveRecord(database, "shootingSessions", session),
  });
  await openTab("Log");
  await pressButton(/40 rounds/);
  await pickFile(services, SHOT_MARKER_LINES);
  await pickString();

  await pressButton("Import");

  expect(screen.getByText(/16 March 2024, 13:53/)).toBeVisible();
});

it("asks for a face that has the scores of a re-saved file", async () => {
  await renderDetails(RESAVED_SHOT_MARKER_LINES);

  await pressButton("Import");
  expect(screen.getByText("Choose the discipline.")).toBeVisible();

  await selectOption("Discipline", "Target Rifle");
  await selectOption("Face and distance", "1000 yd");
  expect(screen.getByText(/^A shot is marked 8/)).toBeVisible();

  await selectOption("Discipline", "NRA US F-Class");
  await pressButton("Import");
  expect(screen.getByRole("button", { name: /^1000 yd · 1 and 2 · 19-1X/ })).toBeVisible();
});
