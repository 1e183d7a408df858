import { printToFileAsync } from "expo-print";

import type { Printer } from "./interfaces";

export const devicePrinter: Printer = {
  printToFile: async (html, { widthPt, heightPt, marginPt }) => {
    const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
    const { uri } = await printToFileAsync({ html, width: widthPt, height: heightPt, margins });
    return uri;
  },
};
