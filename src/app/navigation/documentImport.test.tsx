import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { addSampleData } from "../../../dev/sample-data/addSampleData";
import { createFitFile } from "../../../test/factories/fitFile";
import { writeDocument } from "../../../test/flows/chronograph";
import { renderApp } from "../../../test/renderApp";
import { useInitialNavigationState } from "./useInitialNavigationState";

jest.mock("./useInitialNavigationState");

/** Starts the app on an import route whose file is already picked. */
const renderDocumentImport = async (name, params, velocitiesMps) => {
  const services = createFakeServices();
  const document = writeDocument(services.fileSystem, "session", createFitFile(velocitiesMps));
  const routes = [{ name: "LoadTestList" }, { name, params: { ...params, document } }];
  useInitialNavigationState.mockReturnValue({
    isReady: true,
    initialState: { routes: [{ name: "LoadDevelopmentTab", state: { routes } }] },
  });
  await renderApp({ services, addRecords: (database) => addSampleData(database, "sample") });
};

it("previews a picked file for a test", async () => {
  await renderDocumentImport("ChronographImport", { testId: "recording-ocw" }, [800, 801]);

  expect(await screen.findByRole("button", { name: "Import 2 velocities" })).toBeVisible();
});

it("opens a picked file as a new string", async () => {
  await renderDocumentImport("VelocityStringImport", {}, [800, 801]);

  expect(await screen.findByRole("button", { name: "Shot 2, 801 m/s" })).toBeVisible();
});

it("says why a picked file is refused", async () => {
  await renderDocumentImport("VelocityStringImport", {}, []);

  expect(await screen.findByText(/^This FIT file has no shots/)).toBeVisible();
});
