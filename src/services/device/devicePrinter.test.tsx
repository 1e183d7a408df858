import { printToFileAsync } from "expo-print";

import { devicePrinter } from "./devicePrinter";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

it("prints with the page size and margins, and returns the file's URI", async () => {
  printToFileAsync.mockResolvedValue({ uri: "file:///cache/Print/1.pdf", numberOfPages: 1 });
  const pageLayout = { widthPt: 595, heightPt: 842, marginPt: 40 };

  expect(await devicePrinter.printToFile("<p>", pageLayout)).toBe("file:///cache/Print/1.pdf");
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "<p>",
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});
