import { pressButton, pressSwitch } from "../../../../test/actions";
import { renderLoadDetail } from "../../../../test/flows/rifles";

const DATE_PATTERN = /\d+ \w{3} \d{4}<\/b>/;

it("prints on the region's paper, with today's date until that is switched off", async () => {
  const { services } = await renderLoadDetail({ failures: { region: "us" } });
  const printToFile = jest.spyOn(services.printer, "printToFile");
  await pressButton("Box label");

  await pressButton("Print labels");
  await pressSwitch("Loaded today");
  await pressButton("Print labels");

  const letterLayout = { widthPt: 612, heightPt: 792 };
  expect(printToFile.mock.calls).toMatchObject([
    [expect.stringMatching(DATE_PATTERN), letterLayout],
    [expect.not.stringMatching(DATE_PATTERN), letterLayout],
  ]);
});
