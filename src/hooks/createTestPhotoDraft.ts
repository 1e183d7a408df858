import type { Database, FormDraft, PhotoOwner } from "../services/storage";
import type { RouteName, TabName } from "../types";

/** The draft from which the next launch adds an undelivered photo to its test, and reopens that. */
export const createTestPhotoDraft = (database: Database, photoOwner: PhotoOwner): FormDraft => {
  const { testId } = photoOwner;
  const routeNames: RouteName[] = ["LoadTestList", "LoadTestDetail"];
  if (database.getRecords("loadTests").get(testId)?.status === "recording") {
    routeNames.push("LoadTestRecording");
  }

  return {
    tabName: "LoadDevelopmentTab" satisfies TabName,
    routes: routeNames.map((name) => ({ name, params: { testId } })),
    values: { photoNames: [] },
    isDirty: false,
    photoOwner,
  };
};
