import { saveRecords } from "../../src/services/storage";
import { openTab, pressSegment } from "../actions";
import { addProfile } from "../factories/profile";
import { renderApp } from "../renderApp";

/** Opens the list of strings, with one rifle and its `load`. */
export const renderStringList = async ({ strings = [], load } = {}) => {
  const { services } = await renderApp({
    addRecords: (database) => {
      addProfile(database, { load });
      saveRecords(database, "velocityStrings", strings);
    },
  });
  await openTab("Load Dev");
  await pressSegment("Strings");
  return { services };
};
