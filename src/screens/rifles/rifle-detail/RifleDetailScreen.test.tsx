import { screen } from "@testing-library/react-native";

import { fillFields, getField, openTab, pressButton, selectOption } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { openRifleDetail, renderSolver } from "../../../../test/flows/solver";

const renderRifleDetail = async () => {
  const view = await renderSolver();
  await openRifleDetail();
  return view;
};

describe("rifle", () => {
  it("shows an edit after saving", async () => {
    await renderRifleDetail();

    await pressButton("Edit rifle");
    await fillFields({ "Sight height": "52,5" });
    await pressButton("Save rifle");

    expect(screen.getByLabelText("Sight height 52.5 mm")).toBeVisible();
  });

  it("shows its notes after saving", async () => {
    await renderRifleDetail();

    await pressButton("Edit rifle");
    await pressButton(/^Notes/);
    await fillFields({ "Your notes": "Action screws at 5 Nm" });
    await pressButton("Save rifle");

    expect(screen.getByText("Action screws at 5 Nm")).toBeVisible();
  });

  it("shows the twist rate with its direction", async () => {
    await renderSolver({ rifle: { twist: { text: "8", unit: "in" }, twistDirection: "left" } });

    await openRifleDetail();

    expect(screen.getByLabelText("LH twist 1:8 in")).toBeVisible();
  });

  it("offers quarter-minute clicks for an MOA scope", async () => {
    await renderRifleDetail();
    await pressButton("Edit rifle");

    await selectOption("Click unit", "MOA");

    expect(getField("Click value")).toHaveDisplayValue("0.25");
  });

  it("is duplicated with its load and zero", async () => {
    await renderRifleDetail();

    await pressButton("Duplicate");

    expect(screen.getByText("Match rifle .308 copy")).toBeVisible();
    expect(screen.getByText("175 gr · 850 m/s · zero 100 m")).toBeVisible();
  });

  it("names what its deletion takes with it", async () => {
    await renderRifleDetail();

    await pressButton("Delete rifle");

    expect(screen.getByText(/is deleted with 1 load and 1 zero\./)).toBeVisible();
  });

  it("shows as deleted in another tab that had it open", async () => {
    await renderRifleDetail();
    await openTab("Tools");
    await openRifleDetail();
    await pressButton("Delete rifle");
    await pressButton("Delete");

    await openTab("Solver");

    expect(screen.getByText("This was deleted")).toBeVisible();
  });

  it("is deleted after the confirmation", async () => {
    await renderRifleDetail();

    await pressButton("Delete rifle");
    await pressButton("Delete");

    expect(screen.getByText("Add a rifle to start")).toBeVisible();
  });
});

describe("load", () => {
  it("lists its earlier zero after a change", async () => {
    await renderRifleDetail();
    await pressButton(/^175 gr match/);

    await pressButton("Edit load");
    await fillFields({ "Zero distance": "200" });
    await pressButton("Save load");

    expect(screen.getAllByText(/m, height/).map((text) => text.props.children)).toEqual([
      "200 m, height 0 mm",
      "100 m, height 0 mm",
    ]);
  });

  it("is duplicated and can then be used in the solver", async () => {
    await renderRifleDetail();
    await pressButton(/^175 gr match/);

    await pressButton("Duplicate");
    await pressButton("Use in the Solver");

    expect(
      screen.getByRole("button", { name: /^Selected load: .*175 gr match copy/ }),
    ).toBeVisible();
  });

  it("names the load that replaces it in the solver", async () => {
    await renderRifleDetail();
    await pressButton(/^175 gr match/);
    await pressButton("Duplicate");
    await pressButton("Back");
    await pressButton(/^175 gr match,/);

    await pressButton("Delete load");
    await pressButton("Delete");

    expect(
      screen.getByText("The Solver now uses 175 gr match copy in Match rifle .308."),
    ).toBeVisible();
  });

  it("is deleted after the confirmation", async () => {
    const { services } = await renderRifleDetail();
    await pressButton(/^175 gr match/);

    await pressButton("Delete load");
    await pressButton("Delete");

    expect(listStoredRecords(services, "loads")).toEqual([]);
  });
});
