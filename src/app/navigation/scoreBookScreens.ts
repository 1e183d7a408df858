import { ScoredStringScreen } from "../../screens/log/score-book/scored-string/ScoredStringScreen";
import { ShotMarkerImportScreen } from "../../screens/log/score-book/shot-marker-import/ShotMarkerImportScreen";
import { NewScoredStringScreen } from "../../screens/log/score-book/string-editor/NewScoredStringScreen";
import { ScoredStringEditorScreen } from "../../screens/log/score-book/string-editor/ScoredStringEditorScreen";
import type { ScoreBookRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const SCORE_BOOK_SCREENS: ScreenTable<ScoreBookRoutes> = {
  NewScoredString: { getComponent: () => NewScoredStringScreen, hidesTabBar: true },
  ScoredString: { getComponent: () => ScoredStringScreen, hidesTabBar: true },
  ScoredStringEditor: { getComponent: () => ScoredStringEditorScreen, hidesTabBar: true },
  ShotMarkerImport: { getComponent: () => ShotMarkerImportScreen, hidesTabBar: true },
};
