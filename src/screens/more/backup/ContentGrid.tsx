import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Readout } from "../../../components";
import { useDatabase } from "../../../hooks";
import { CONTENT_NAMES, countStoredContent } from "../../../services/storage";

/** The number of records of each kind, and of photos. It is counted again after each change. */
export const ContentGrid = (): ReactElement => {
  const { t } = useTranslation();
  const database = useDatabase();
  useStore(database.store, (state) => state.collections);
  const counts = countStoredContent(database);

  return (
    <View className="flex-row flex-wrap border border-border bg-surface">
      {CONTENT_NAMES.map((name) => (
        <View key={name} className="w-[33%] grow border border-border p-2">
          <Readout
            label={t(`backup.sections.${name}`)}
            value={String(counts[name])}
            tone={counts[name] > 0 ? "text" : "muted"}
          />
        </View>
      ))}
    </View>
  );
};
