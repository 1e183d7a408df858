import { TARGET_PHOTO_BASE64 } from "../../dev/fakes/targetPhoto";
import { getPhotoUri } from "../../src/services/storage";
import { addLoadTest } from "./loadTest";

export const PHOTO_NAME = "target.png";

export const addPhotoFile = (database) =>
  database.services.fileSystem.writeBase64(getPhotoUri(database, PHOTO_NAME), TARGET_PHOTO_BASE64);

/** By default the long side of the photo shows 200 mm, and the aim point is its centre. */
export const createAlignment = ({ lengthMm = 100, ...overrides } = {}) => ({
  photoName: PHOTO_NAME,
  quarterTurnCount: 0,
  scalePoints: [
    { x: -250, y: -250 },
    { x: 250, y: -250 },
  ],
  knownLength: { text: String(lengthMm), unit: "mm" },
  aimPoint: { x: 0, y: 0 },
  ...overrides,
});

/** An OCW with groups of 20 and 10 mm on one photo, and a third of 30 mm that was marked by hand. */
export const addMeasuredTest = (database, testChanges) => {
  addPhotoFile(database);
  return addLoadTest(database, {
    charges: [
      {
        photoNames: [PHOTO_NAME],
        photoAlignment: createAlignment(),
        shots: [{ impact: [0, 0], velocity: 801 }, { impact: [12, 16] }],
      },
      {
        photoAlignment: createAlignment({ aimPoint: { x: 250, y: 0 } }),
        shots: [{ impact: [0, 5] }, { impact: [0, 15] }],
      },
      { shots: [{ impact: [0, 0] }, { impact: [30, 0] }] },
    ],
    ...testChanges,
  });
};
