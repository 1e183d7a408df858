import type { PickedDocument } from "../pickedDocument";
import type { SessionFilter } from "./log";

export type ScoreBookRoutes = {
  /** Without `sessionId`, the string joins today's session, or a new one that starts from the filter. */
  NewScoredString: (SessionFilter & { sessionId?: string }) | undefined;
  ScoredString: { stringId: string };
  ScoredStringEditor: { stringId: string };
  /** The screen reads `document` at once, and deletes it. */
  ShotMarkerImport: (SessionFilter & { sessionId?: string; document?: PickedDocument }) | undefined;
};
