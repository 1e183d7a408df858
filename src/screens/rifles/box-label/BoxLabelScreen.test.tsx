import { SAMPLE_RECIPE } from "../../../../dev/sample-data/sampleRecipe";
import { pressButton, pressSwitch } from "../../../../test/actions";
import { renderLoadDetail } from "../../../../test/flows/rifles";

const DATE_PATTERN = /\d+ \w{3} \d{4}<\/b>/;

const renderBoxLabel = async (options) => {
  const { services } = await renderLoadDetail(options);
  const printToFile = jest.spyOn(services.printer, "printToFile");
  await pressButton("Box label");

  const printLabels = async () => {
    await pressButton("Print labels");
    const [markup, pageLayout] = printToFile.mock.lastCall;
    return { markup, pageLayout };
  };
  return { printLabels };
};

it("prints ten labels with the recipe as text", async () => {
  const { printLabels } = await renderBoxLabel({
    load: { recipe: { ...SAMPLE_RECIPE, powder: "<s>N140" } },
  });

  const { markup } = await printLabels();

  expect(markup.match(/41\.6 gr/g)).toHaveLength(10);
  expect(markup.match(/&#60;s&#62;N140/g)).toHaveLength(10);
});

it("starts on Letter paper in the United States", async () => {
  const { printLabels } = await renderBoxLabel({ failures: { region: "us" } });

  expect((await printLabels()).pageLayout).toMatchObject({ widthPt: 612, heightPt: 792 });
});

it("omits the date on request", async () => {
  const { printLabels } = await renderBoxLabel();
  expect((await printLabels()).markup).toMatch(DATE_PATTERN);

  await pressSwitch("Loaded today");

  expect((await printLabels()).markup).not.toMatch(DATE_PATTERN);
});
