import { FieldEntryEditorScreen } from "../../screens/log/field-entry-editor/FieldEntryEditorScreen";
import { LogHomeScreen } from "../../screens/log/log-home/LogHomeScreen";
import { SessionDetailScreen } from "../../screens/log/session-detail/SessionDetailScreen";
import { SessionEditorScreen } from "../../screens/log/session-editor/SessionEditorScreen";
import { SessionListScreen } from "../../screens/log/session-list/SessionListScreen";
import { VenueDetailScreen } from "../../screens/log/venue-detail/VenueDetailScreen";
import { VenueEditorScreen } from "../../screens/log/venue-editor/VenueEditorScreen";
import type { LogRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const LOG_SCREENS: ScreenTable<LogRoutes> = {
  LogHome: { component: LogHomeScreen },
  SessionList: { component: SessionListScreen },
  SessionDetail: { component: SessionDetailScreen },
  SessionEditor: { component: SessionEditorScreen, hidesTabBar: true },
  FieldEntryEditor: { component: FieldEntryEditorScreen, hidesTabBar: true },
  VenueDetail: { component: VenueDetailScreen },
  VenueEditor: { component: VenueEditorScreen, hidesTabBar: true },
};
