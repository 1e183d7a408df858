import {
  fillFields,
  getField,
  pressButton,
  pressSegment,
  selectOption,
} from "../../../../test/actions";
import { createWeight } from "../../../../test/factories/loadTest";
import { renderLoadTestList } from "../../../../test/flows/loadDevelopment";
import { saveRecord } from "../../../services/storage";

const RECIPE = {
  powder: "N140",
  charge: createWeight("41.5"),
  baseToOgive: { text: "2.197", unit: "in" },
};

const renderPlanner = async () => {
  await renderLoadTestList({
    addRecords: (database) => {
      const load = database.getRecords("loads").get("load-1");
      saveRecord(database, "loads", { ...load, recipe: RECIPE });
      saveRecord(database, "loads", {
        ...load,
        id: "load-2",
        name: "Heavy",
        recipe: { powder: "N150", charge: createWeight("39") },
      });
    },
  });
  await pressButton("New test");
};

const readFields = (...labels) => labels.map((label) => getField(label).props.value);

it("starts a comparison from the load's recipe", async () => {
  await renderPlanner();

  await pressSegment("Comparison");

  expect(readFields("Powder", "Charge", "Start")).toEqual(["N140", "41.5", "2.197"]);
});

it("follows the recipe of another load", async () => {
  await renderPlanner();

  await selectOption("Rifle and load", "Match rifle .308 · Heavy");

  expect(readFields("Powder", "Start charge")).toEqual(["N150", "39"]);
});

it("clears the recipe's charge for another powder", async () => {
  await renderPlanner();

  await fillFields({ Powder: "N110" });

  expect(readFields("Powder", "Start charge")).toEqual(["N110", ""]);
});

it("keeps a typed charge when the powder changes", async () => {
  await renderPlanner();

  await fillFields({ "Start charge": "20", Powder: "N110" });

  expect(getField("Start charge")).toHaveDisplayValue("20");
});
