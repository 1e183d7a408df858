import { range } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Readout } from "../../../components";
import { CONTENT_NAMES } from "../../../services/storage";
import { useStoredContentCounts } from "./useStoredContentCounts";

const COLUMN_COUNT = 3;
const ROWS = range(0, CONTENT_NAMES.length, COLUMN_COUNT).map((startIndex) =>
  CONTENT_NAMES.slice(startIndex, startIndex + COLUMN_COUNT),
);

/** The number of records of each kind, and of photos. */
export const ContentGrid = (): ReactElement => {
  const { t } = useTranslation();
  const counts = useStoredContentCounts();

  return (
    <View className="border border-border bg-surface">
      {ROWS.map((names) => (
        <View key={names[0]} className="flex-row">
          {names.map((name) => (
            <View key={name} className="flex-1 justify-end border border-border py-2 pl-2">
              <Readout
                label={t(`backup.sections.${name}`)}
                value={String(counts[name])}
                tone={counts[name] > 0 ? "text" : "muted"}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};
