import type { GroupPicture, MarkedGroup } from "../photoMeasurement";
import type { PickedDocument } from "../pickedDocument";
import type { VelocityStringRoutes } from "./velocityStrings";

export type LoadDevelopmentRoutes = VelocityStringRoutes & {
  LoadTestList: undefined;
  /** `testId` edits a planned test, and `sourceLadderId` plans an OCW from that Ladder. */
  LoadTestPlanner: { testId?: string; sourceLadderId?: string } | undefined;
  /** The result of a recorded test, and the overview of any other. */
  LoadTestDetail: { testId: string };
  LoadTestRecording: { testId: string };
  CorrectDetails: { testId: string };
  CorrectShots: { testId: string; initialChargeIndex: number };
  /** With `document`, the import starts by reading that file. */
  ChronographImport: { testId: string; document?: PickedDocument };
  PhotoViewer: {
    photoNames: readonly string[];
    /** One for each of `photoNames`. */
    captions?: readonly string[];
    markedGroups: readonly MarkedGroup[];
    initialIndex: number;
  };
  GroupPicture: GroupPicture;
  MeasureCharges: { testId: string; photoName: string; initialChargeIndex: number };
};
