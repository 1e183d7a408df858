import {
  createMutation,
  createPopulatedDatabase,
  exportText,
} from "../../../test/factories/backup";
import { addProfile } from "../../../test/factories/profile";
import { COLLECTION_NAMES, COLLECTIONS } from "../storage";
import { BackupReader } from "./backupReader";

const findFailure = (text, chunkByteCount = 1000) => {
  const bytes = Buffer.from(text);
  const reader = new BackupReader(() => undefined);
  try {
    for (let offset = 0; offset < bytes.length; offset += chunkByteCount) {
      reader.readChunk(bytes.subarray(offset, offset + chunkByteCount));
    }
    reader.getContent();
    return undefined;
  } catch (error) {
    return error.failure;
  }
};

let sampleText;
beforeAll(async () => {
  sampleText = await exportText(createPopulatedDatabase());
});

const findMutationFailure = (mutate) => findFailure(createMutation(mutate)(sampleText));

it("reports a file that ends after any byte as truncated", async () => {
  const bytes = Buffer.from((await exportText(createPopulatedDatabase(addProfile))).trimEnd());

  const reasons = new Set();
  for (let length = 1; length < bytes.length; length += 1) {
    reasons.add(findFailure(bytes.subarray(0, length))?.reason);
  }

  expect([...reasons]).toEqual(["truncated"]);
});

it("reports the schema version, not the records, when the version comes last", () => {
  const failure = findMutationFailure((backup) => {
    backup.rifles = [{ renamedField: 1 }];
    delete backup.schemaVersion;
    backup.schemaVersion = 99;
  });

  expect(failure).toEqual({ reason: "newerVersion", value: "99" });
});

it.each([0, -1, 1.5])("does not call schema version %d newer", (schemaVersion) => {
  const text = JSON.stringify({ format: "boreline-backup", schemaVersion });

  expect(() => new BackupReader(jest.fn()).readChunk(Buffer.from(text))).toThrow("unknownVersion");
});

it.each(["[]", "{}", "null", '"text"', '{"schemaVersion":1,"rifles":[{"make":"Tikka"}]}'])(
  "refuses the JSON %s",
  (text) => expect(findFailure(text)).toEqual({ reason: "notBackup" }),
);

it("refuses two concatenated backups", () => {
  expect(findFailure(sampleText + sampleText)).toEqual({ reason: "malformed" });
});

it.each(["schemaVersion", "exportedAt", "preferences", "fieldEntries", "photos"])(
  "refuses a file without %s",
  (section) => {
    expect(findMutationFailure((backup) => (backup[section] = undefined))).toEqual({
      reason: "invalidSection",
      section,
    });
  },
);

it("refuses a collection that is not an array", () => {
  expect(findMutationFailure((backup) => (backup.fieldEntries = null))).toEqual({
    reason: "invalidSection",
    section: "fieldEntries",
  });
});

it.each(
  COLLECTION_NAMES.flatMap((name) =>
    COLLECTIONS[name].references.map(({ field }) => [name, field]),
  ),
)("refuses a dangling %s.%s", (section, field) => {
  const failure = findMutationFailure((backup) => {
    backup[section][0][field] = "absent";
  });

  expect(failure).toMatchObject({ reason: "danglingReference", section, value: "absent" });
});

it("refuses a record whose photo is not in the file", () => {
  expect(findMutationFailure((backup) => backup.photos.pop())).toMatchObject({
    reason: "danglingReference",
    value: JSON.parse(sampleText).photos.at(-1).name,
  });
});

it("refuses a duplicate photo name", () => {
  expect(findMutationFailure(({ photos }) => photos.push(photos[0]))).toMatchObject({
    reason: "duplicateId",
    section: "photos",
  });
});

it.each(["../a.jpg", "/a.jpg", "a/b.jpg", "a\\b.jpg", "file:///a.jpg", ""])(
  "refuses the photo name %j",
  (name) => {
    expect(findMutationFailure(({ photos }) => (photos[0].name = name))).toEqual({
      reason: "invalidPhotoName",
      value: name,
    });
  },
);

it.each(["", "AAA", "AA*A", "A===", "AA==AAAA"])("refuses the base64 text %j", (base64) => {
  expect(findMutationFailure(({ photos }) => (photos[0].base64 = base64))).toEqual({
    reason: "invalidRecord",
    section: "photos",
    index: 0,
    value: "base64",
  });
});
