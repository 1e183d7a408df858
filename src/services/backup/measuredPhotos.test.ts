import { createPopulatedDatabase, exportText, importContent } from "../../../test/factories/backup";
import { listStoredRecords } from "../../../test/factories/database";
import { getPhotoUri, listPhotoFileNames } from "../storage";

const listMeasuredValues = ({ services }) => [
  listStoredRecords(services, "chargeResults").map(({ shots }) => shots),
  listStoredRecords(services, "shootingSessions").map(({ groups }) => groups),
];

it("imports the impacts and groups of an export whose measured photos are missing", async () => {
  const database = createPopulatedDatabase();
  const expectedValues = listMeasuredValues(database);
  for (const photoName of listPhotoFileNames(database)) {
    database.services.fileSystem.deleteFile(getPhotoUri(database, photoName));
  }

  await importContent(database, await exportText(database));

  expect(listMeasuredValues(database)).toEqual(expectedValues);
});
