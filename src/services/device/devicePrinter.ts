import { printToFileAsync } from "expo-print";

import type { Printer } from "./interfaces";

/** On Android, expo-print never settles if its WebView fails to load the document. */
const PRINT_TIMEOUT_MS = 60_000;

/** Without it, Android applies the system's font scale to the page. */
const TEXT_ZOOM_PERCENT = 100;

export const devicePrinter: Printer = {
  printToFile: (html, { widthPt, heightPt, marginPt }) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`printToFileAsync did not settle within ${PRINT_TIMEOUT_MS} ms`)),
        PRINT_TIMEOUT_MS,
      );
      void printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        textZoom: TEXT_ZOOM_PERCENT,
      })
        .then(({ uri }) => resolve(uri), reject)
        .finally(() => clearTimeout(timer));
    }),
};
