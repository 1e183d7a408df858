import type { Database } from "../../src/services/storage";
import type { DataSet } from "./dataSet";

export const addSampleLog: (database: Database, dataSet: DataSet) => void = () => undefined;
