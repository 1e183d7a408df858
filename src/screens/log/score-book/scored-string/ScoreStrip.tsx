import type { ReactElement } from "react";
import { View } from "react-native";

import { listShotSlots, scoreShots } from "../../../../analytics";
import { useIsCompactLayout } from "../../../../hooks";
import type { ScoredString } from "../../../../validation";
import { ScoreCell } from "./ScoreCell";

const COLUMN_COUNTS = { regular: 12, compact: 6 };

type Props = { string: ScoredString; onSelect: (shotIndex: number) => void };

/** Every score of a finished string or, during a string, one row that ends at the next shot. */
export const ScoreStrip = ({ string, onSelect }: Props): ReactElement => {
  const isCompact = useIsCompactLayout();
  const shots = scoreShots(string);
  const slots = string.isFinished ? shots : listShotSlots(string);
  const columnCount = Math.min(slots.length, COLUMN_COUNTS[isCompact ? "compact" : "regular"]);
  // Rounded down, so that floating-point error cannot wrap the last cell of a row.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  const cells = slots.map((slot, index) => (
    <View key={index} style={{ width: `${widthPercent}%` }}>
      <ScoreCell
        slot={slot}
        score={shots.at(index)?.score}
        isNext={index === shots.length}
        onPress={() => onSelect(index)}
      />
    </View>
  ));
  const rowEndIndex = Math.max(shots.length + 1, columnCount);

  return (
    <View className="flex-row flex-wrap border-2 border-border">
      {string.isFinished ? cells : cells.slice(0, rowEndIndex).slice(-columnCount)}
    </View>
  );
};
