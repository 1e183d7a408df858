import type { Database } from "../../src/services/storage";
import type { DataSet } from "./dataSet";
import { addSampleBarrels } from "./sampleBarrels";
import { addSampleHuntingLimits } from "./sampleHuntingLimits";
import { addSampleLoadTests } from "./sampleLoadTests";
import { addSampleLog } from "./sampleLog";
import { addSampleOffsets } from "./sampleOffsets";
import { addSampleRifles } from "./sampleRifles";
import { addSampleStages } from "./sampleStages";
import { addSampleTruingAndReticle } from "./sampleTruingAndReticle";
import { addSampleVelocityStrings } from "./sampleVelocityStrings";

export const addSampleData = (database: Database, dataSet: DataSet): void => {
  addSampleRifles(database, dataSet);
  addSampleBarrels(database, dataSet);
  addSampleOffsets(database);
  addSampleTruingAndReticle(database);
  addSampleHuntingLimits(database);
  addSampleLoadTests(database, dataSet);
  addSampleVelocityStrings(database, dataSet);
  addSampleLog(database, dataSet);
  addSampleStages(database, dataSet);
};
