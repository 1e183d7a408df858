import { act, renderHook } from "@testing-library/react-native";

import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { RefusedFileError } from "../services/tables";
import { useFileImport } from "./useFileImport";
import { ServicesContext } from "./useServices";

const DOCUMENT = { temporaryUri: "file:///cache/picked", fileName: "picked.csv" };

const renderPickedFile = async (readDocuments) => {
  const services = createFakeServices();
  services.fileSystem.appendText(DOCUMENT.temporaryUri, "text");
  jest.spyOn(services.documentPicker, "pickDocument").mockResolvedValueOnce(DOCUMENT);
  const { result } = renderHook(() => useFileImport({ readDocuments }), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(result.current.fileStep.onChoose);
  return { result, services };
};

it.each([
  ["a refusal", new RefusedFileError("empty", "This file is empty."), /^This file is empty\.$/],
  ["any other error", new Error("ENOENT"), /^This file couldn't be opened\./],
])("describes %s to the user", async (_title, error, expectedMessage) => {
  const { result } = await renderPickedFile(() => Promise.reject(error));

  expect(result.current.fileStep.errorMessage).toMatch(expectedMessage);
});

it.each([
  ["read", async () => "content"],
  ["refused", () => Promise.reject(new RefusedFileError("empty", "This file is empty."))],
])("deletes a copy that is %s", async (_title, readDocuments) => {
  const { services } = await renderPickedFile(readDocuments);

  expect(services.fileSystem.getByteCount(DOCUMENT.temporaryUri)).toBeUndefined();
});

it("keeps the content when the picker is cancelled", async () => {
  const { result } = await renderPickedFile(async () => "content");

  await act(result.current.fileStep.onChoose);

  expect(result.current.content).toBe("content");
  expect(result.current.fileStep.isBusy).toBeFalsy();
});
