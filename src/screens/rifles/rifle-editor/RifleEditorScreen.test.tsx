import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../../dev/fakes/createFakeServices";
import { createFakeLocale } from "../../../../dev/fakes/fakeLocale";
import { fillFields, getField, pressButton, pressSegment } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { renderSolver } from "../../../../test/flows/solver";
import { renderApp } from "../../../../test/renderApp";

describe("the first rifle on a British phone", () => {
  const renderBritishApp = () =>
    renderApp({ services: { ...createFakeServices(), locale: createFakeLocale("uk") } });

  it("is offered in yards, fps, mph and °C, which is neither preset", async () => {
    await renderBritishApp();

    expect(screen.getByText("yd · in · fps · mph · ft·lbf · °C · hPa · ft")).toBeVisible();
    expect(screen.queryByRole("radio", { checked: true })).toBeNull();
  });

  it("is offered in °F and inHg once Imperial is chosen", async () => {
    await renderBritishApp();

    await pressSegment("Imperial");

    expect(screen.getByText("yd · in · fps · mph · ft·lbf · °F · inHg · ft")).toBeVisible();
  });

  it("opens in a unit chosen on the empty Solver, with quarter-minute clicks", async () => {
    await renderBritishApp();
    await pressButton(/^Units/);
    await pressSegment("Small lengths: mm");
    await pressButton("Done");

    await pressButton("Add rifle");

    expect(getField("Sight height unit: mm")).toBeVisible();
    expect(screen.getByLabelText("1/4 in at 100 yd, 0.25 MOA")).toBeSelected();
  });
});

describe("a sight height of 1.5 mm", () => {
  const fillRifle = async () => {
    const view = await renderApp();
    await pressButton("Add rifle");
    await fillFields({ Name: "Match rifle", "Sight height": "1.5" });
    return view;
  };

  it("is not questioned while it is being typed", async () => {
    await fillRifle();

    expect(screen.queryByText(/^A sight height of/)).toBeNull();
  });

  it("is questioned on saving, and taken as inches on request", async () => {
    const { services } = await fillRifle();
    await pressButton("Save and add a load");

    await pressButton("Use 1.5 in");
    await pressButton("Save and add a load");

    expect(listStoredRecords(services, "rifles")).toMatchObject([
      { sightHeight: { text: "1.5", unit: "in" } },
    ]);
  });
});

describe("a rifle without a sight height", () => {
  it("gives a solution only after one is entered", async () => {
    await renderSolver({ rifle: { sightHeight: undefined } });
    expect(screen.queryByLabelText(/^Drop/)).toBeNull();

    await pressButton("Enter sight height");
    await fillFields({ "Sight height": "40" });
    await pressButton("Save rifle");

    expect(screen.getByLabelText(/^Drop/)).toBeVisible();
  });

  it("asks for one before a load is added", async () => {
    await renderSolver({ rifle: { sightHeight: undefined } });
    await pressButton("All rifles");
    await pressButton(/^Match rifle/);

    await pressButton("Add load");

    expect(screen.getByText("Sight height needed")).toBeVisible();
  });
});
