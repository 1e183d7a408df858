import { createFakeFileSystem } from "../../../dev/fakes/fakeFileSystem";
import { createFakePrinter } from "../../../dev/fakes/fakePrinter";
import { html } from "./html";
import { A4_PAGE_LAYOUT } from "./renderDocument";
import { sharePdf } from "./sharePdf";

const DIRECTORY_URI = "file:///documents/reports";

const createServices = () => {
  const fileSystem = createFakeFileSystem();
  return { fileSystem, printer: createFakePrinter(fileSystem), sharing: { shareFile: jest.fn() } };
};

const shareReport = (services, title) =>
  sharePdf(
    services,
    { title, pageLayout: A4_PAGE_LAYOUT, styleSheet: "", body: html`<p>Text</p>` },
    DIRECTORY_URI,
  );

it("shares the file under a name made from the title", async () => {
  const services = createServices();

  await shareReport(services, "OCW test");

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    "file:///documents/reports/OCW-test.pdf",
    "application/pdf",
  );
});

it("replaces an earlier file that has another name", async () => {
  const services = createServices();
  await shareReport(services, "First");

  await shareReport(services, "Second");

  expect(services.fileSystem.listEntryNames(DIRECTORY_URI)).toEqual(["Second.pdf"]);
});

it("keeps the earlier file when printing fails", async () => {
  const services = createServices();
  await shareReport(services, "First");
  services.printer = createFakePrinter(services.fileSystem, "fail");

  await expect(shareReport(services, "Second")).rejects.toThrow("Simulated print failure");

  expect(services.fileSystem.listEntryNames(DIRECTORY_URI)).toEqual(["First.pdf"]);
});
