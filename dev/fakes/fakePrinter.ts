import type { FileSystem, Printer } from "../../src/services/device";

/** Writes the HTML itself as the content of the PDF file. */
export const createFakePrinter = (
  fileSystem: FileSystem,
  failure: string | undefined,
): Printer => ({
  printToFile: async (html) => {
    if (failure === "fail") throw new Error("Simulated print failure");

    const uri = fileSystem.getCacheUri("Print", "output.pdf");
    fileSystem.deleteFile(uri);
    fileSystem.appendText(uri, html);
    return uri;
  },
});
