import { printToFileAsync } from "expo-print";

import { devicePrinter } from "./devicePrinter";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const PAGE_LAYOUT = { widthPt: 595, heightPt: 842, marginPt: 40 };

it("prints with the page size, the margins and no font scaling, and returns the file's URI", async () => {
  printToFileAsync.mockResolvedValue({ uri: "file:///cache/Print/1.pdf", numberOfPages: 1 });

  expect(await devicePrinter.printToFile("<p>", PAGE_LAYOUT)).toBe("file:///cache/Print/1.pdf");
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "<p>",
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
    textZoom: 100,
  });
});

it("rejects after 60 s if the WebView never finishes loading", async () => {
  printToFileAsync.mockReturnValue(new Promise(() => undefined));
  const handleError = jest.fn();

  devicePrinter.printToFile("<p>", PAGE_LAYOUT).catch(handleError);

  await jest.advanceTimersByTimeAsync(59_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.any(Error));
});
