import type { Rifle, ShootingSession, Venue } from "../../../validation";
import { defineTransaction } from "../database";
import { saveRecords } from "../saveRecords";

/** New sessions, and the new rifles and venues that they reference. */
export type ImportedLog = {
  rifles: Pick<Rifle, "id" | "name">[];
  venues: Pick<Venue, "id" | "name">[];
  sessions: Omit<ShootingSession, "id">[];
};

export const saveImportedLog = defineTransaction(
  (database, { rifles, venues, sessions }: ImportedLog): void => {
    const { createId } = database.services;
    const rifleDefaults = {
      twistDirection: "right",
      clickValue: database.store.getState().preferences.defaultClickValue,
      createdAt: new Date().toISOString(),
    } as const;

    saveRecords(
      database,
      "rifles",
      rifles.map((rifle) => ({ ...rifle, ...rifleDefaults })),
    );
    saveRecords(
      database,
      "venues",
      venues.map((venue): Venue => ({ ...venue, type: "range", notes: "" })),
    );
    saveRecords(
      database,
      "shootingSessions",
      sessions.map((session) => ({ ...session, id: createId() })),
    );
  },
);
