import { openTab, pressButton } from "../actions";
import { renderApp } from "../renderApp";

/** Renders the app and presses the row `rowName` of the More menu. */
export const renderMoreScreen = async (rowName, renderOptions) => {
  const { services } = await renderApp(renderOptions);
  await openTab("More");
  await pressButton(rowName);
  return { services };
};
