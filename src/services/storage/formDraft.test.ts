import { createTestDatabase } from "../../../test/factories/database";
import { Database } from "./database";
import { deleteAllData } from "./deleteAllData";
import { recoverFormDraft, saveFormDraft } from "./formDraft";
import { completeStartUp } from "./openDatabase";
import {
  deleteAbandonedPhotos,
  hasFormDraft,
  listPhotoFileNames,
  storePhotos,
} from "./recordFiles";

const CAMERA_FILE_URI = "file:///cache/rn_image_picker_lib_temp_1.jpg";
const DRAFT_URI = "file:///documents/generations/1/form-draft.json";
const DRAFT = {
  tabName: "LogTab",
  routes: [{ name: "LogHome" }, { name: "SessionEditor", params: { venueId: "venue-1" } }],
  values: { notes: "Böig, −5 °C", photoNames: [] },
  isDirty: true,
};

const createDatabaseWithDraft = (draft, cameraFileBase64 = "") => {
  const database = createTestDatabase();
  saveFormDraft(database, draft);
  database.services.fileSystem.writeBase64(CAMERA_FILE_URI, cameraFileBase64);
  return database;
};

it("returns the latest draft once, and deletes the empty file of a cancelled camera", async () => {
  const database = createDatabaseWithDraft({ ...DRAFT, tabName: "MoreTab" });
  saveFormDraft(database, DRAFT);

  expect(await recoverFormDraft(database)).toEqual(DRAFT);
  expect(hasFormDraft(database)).toBe(false);
  expect(database.services.fileSystem.getByteCount(CAMERA_FILE_URI)).toBeUndefined();
});

it("drops an unchanged form", async () => {
  const database = createDatabaseWithDraft({ ...DRAFT, isDirty: false });

  expect(await recoverFormDraft(database)).toBeUndefined();
});

it("keeps the camera's photo through the start-up cleanup", async () => {
  const database = createDatabaseWithDraft({ ...DRAFT, isDirty: false }, "AAAA");

  completeStartUp(database);
  const { values } = await recoverFormDraft(database);

  expect(values.photoNames).toHaveLength(1);
  expect(listPhotoFileNames(database)).toEqual(values.photoNames);
});

it("does not treat an earlier photo of the form as abandoned", async () => {
  const previousDatabase = createDatabaseWithDraft(DRAFT, "AAAA");
  const photoNames = await storePhotos(previousDatabase, [CAMERA_FILE_URI]);
  saveFormDraft(previousDatabase, { ...DRAFT, values: { photoNames } });
  const database = new Database(previousDatabase.services);

  await recoverFormDraft(database);
  deleteAbandonedPhotos(database);

  expect(listPhotoFileNames(database)).toHaveLength(1);
});

it("drops a damaged draft", async () => {
  const database = createDatabaseWithDraft(DRAFT);
  database.services.fileSystem.appendText(DRAFT_URI, "{");

  expect(await recoverFormDraft(database)).toBeUndefined();
  expect(hasFormDraft(database)).toBe(false);
});

it("is deleted with all data", () => {
  const database = createDatabaseWithDraft(DRAFT);

  deleteAllData(database);

  expect(database.services.fileSystem.getByteCount(DRAFT_URI)).toBeUndefined();
});
