import type { Database } from "../../src/services/storage";
import type { DataSet } from "./dataSet";
import { addSampleRifles } from "./sampleRifles";

export const addSampleData = (database: Database, dataSet: DataSet): void => {
  addSampleRifles(database, dataSet);
};
