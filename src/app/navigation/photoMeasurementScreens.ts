import { MeasureChargesScreen } from "../../screens/load-development/measure-charges/MeasureChargesScreen";
import { MeasureGroupsScreen } from "../../screens/log/measure-groups/MeasureGroupsScreen";
import type { PhotoMeasurementRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const PHOTO_MEASUREMENT_SCREENS: ScreenTable<PhotoMeasurementRoutes> = {
  MeasureCharges: { component: MeasureChargesScreen, hidesTabBar: true },
  MeasureGroups: { component: MeasureGroupsScreen, hidesTabBar: true },
};
