import { FieldEntryEditorScreen } from "../../screens/log/field-entry-editor/FieldEntryEditorScreen";
import { LogHomeScreen } from "../../screens/log/log-home/LogHomeScreen";
import { MeasureGroupsScreen } from "../../screens/log/measure-groups/MeasureGroupsScreen";
import { SessionDetailScreen } from "../../screens/log/session-detail/SessionDetailScreen";
import { SessionEditorScreen } from "../../screens/log/session-editor/SessionEditorScreen";
import { SessionImportScreen } from "../../screens/log/session-import/SessionImportScreen";
import { SessionListScreen } from "../../screens/log/session-list/SessionListScreen";
import { VenueDetailScreen } from "../../screens/log/venue-detail/VenueDetailScreen";
import { VenueEditorScreen } from "../../screens/log/venue-editor/VenueEditorScreen";
import type { LogRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const LOG_SCREENS: ScreenTable<LogRoutes> = {
  LogHome: { getComponent: () => LogHomeScreen },
  SessionList: { getComponent: () => SessionListScreen },
  SessionImport: { getComponent: () => SessionImportScreen, hidesTabBar: true },
  SessionDetail: { getComponent: () => SessionDetailScreen },
  SessionEditor: { getComponent: () => SessionEditorScreen, hidesTabBar: true },
  FieldEntryEditor: { getComponent: () => FieldEntryEditorScreen, hidesTabBar: true },
  VenueDetail: { getComponent: () => VenueDetailScreen },
  VenueEditor: { getComponent: () => VenueEditorScreen, hidesTabBar: true },
  MeasureGroups: { getComponent: () => MeasureGroupsScreen, hidesTabBar: true },
};
