import { act, screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton } from "../../../../test/actions";
import { renderMoreScreen } from "../../../../test/flows/more";

const SEARCH_LABEL = "Search the guidance";

const searchGuidance = async (query) => {
  await renderMoreScreen(/^Guidance/);
  await fillFields({ [SEARCH_LABEL]: query });
};

it("opens an article from the list of topics", async () => {
  await renderMoreScreen(/^Guidance/);

  await pressButton(/^MOA and MIL/);

  expect(screen.getByLabelText("At 100 yd: 1.047 in")).toBeVisible();
});

it("lists the articles of a further topic once it is expanded", async () => {
  await renderMoreScreen(/^Guidance/);

  await pressButton(/^App and data, \d+ articles$/);

  expect(screen.getByRole("button", { name: /^Privacy,/ })).toBeVisible();
});

it("lists only matching articles, each with the sentence that matched", async () => {
  await searchGuidance("moderator");

  expect(screen.getByRole("button", { name: /^Zeroing a rifle, .*a moderator\.$/ })).toBeVisible();
  expect(screen.queryByText("Getting started")).toBeNull();
});

it("ignores a late layout event of a row that a search has removed", async () => {
  await searchGuidance("pressure");
  let cell = screen.getAllByText("pressure").at(-1);
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  await fillFields({ [SEARCH_LABEL]: "scanlines" });

  const deliverEvent = () =>
    act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 40 } } }));

  expect(deliverEvent).not.toThrow();
});

it("highlights the matched word in the opened article", async () => {
  await searchGuidance("moderato");

  await pressButton(/^Zeroing a rifle/);

  expect(screen.getByText("Choose a distance")).toBeVisible();
  expect(screen.getByText("moderator")).toBeVisible();
});

it.each([
  ["G1 and G7", /^The G1 shape is short/],
  ["The Ladder method", /^Shots 4, 5 and 6/],
  ["The OCW method", /^Groups 2, 3 and 4/],
])("shows the figure of the article %s", async (title, expectedCaption) => {
  await searchGuidance(title);

  await pressButton(new RegExp(`^${title},`));

  expect(screen.getByText(expectedCaption)).toBeVisible();
});

it("shows the no-match state for an unknown word", async () => {
  await searchGuidance("trebuchet");

  expect(screen.getByText("No article matches")).toBeVisible();
});

it.each(["Show all articles", "Clear search"])("resets the search on %s", async (buttonName) => {
  await searchGuidance("trebuchet");

  await pressButton(buttonName);

  expect(getField(SEARCH_LABEL)).toHaveDisplayValue("");
  expect(screen.getByText("Getting started")).toBeVisible();
});
