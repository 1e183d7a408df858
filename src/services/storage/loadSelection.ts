import {
  findLastZero,
  findReplacementProfile,
  findSelectedProfile,
  findSelectedZero,
  type ProfileRecords,
} from "../../analytics";
import type { Profile, Zero } from "../../validation";
import type { Database } from "./database";

const getProfileRecords = (database: Database): ProfileRecords => ({
  rifles: database.getRecords("rifles"),
  loads: database.getRecords("loads"),
  zeros: database.getRecords("zeros"),
});

const getLastZeroId = ({ store }: Database): string | undefined =>
  store.getState().preferences.lastZeroId;

export const getSelectedZero = (database: Database): Zero | undefined =>
  findSelectedZero(database.getRecords("zeros"), getLastZeroId(database));

export const getSelectedProfile = (database: Database): Profile | undefined =>
  findSelectedProfile(getProfileRecords(database), getLastZeroId(database));

export const selectLoad = (database: Database, loadId: string): void =>
  database.updatePreferences({
    lastZeroId: findLastZero(database.getRecords("zeros").values(), loadId)?.id,
  });

/** Runs after the deletion of the selected load, which belonged to `rifleId`. */
export const selectReplacementLoad = (database: Database, rifleId: string | undefined): void =>
  database.updatePreferences({
    lastZeroId: findReplacementProfile(getProfileRecords(database), rifleId)?.zero.id,
  });
