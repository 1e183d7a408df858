import type { Database } from "../../src/services/storage";
import type { DataSet } from "./dataSet";

export const addSampleLoadTests: (database: Database, dataSet: DataSet) => void = () => undefined;
