import type { ReactElement } from "react";
import { View } from "react-native";

import { isChargeSaved, isShotEntered } from "../../../analytics";
import type { ChargeResult } from "../../../validation";

type SegmentProps = { isCurrent: boolean; isSaved: boolean; enteredPercent: number };

const Segment = ({ isCurrent, isSaved, enteredPercent }: SegmentProps): ReactElement => (
  <View
    className={`flex-1 ${isCurrent ? "h-4 border-2 border-text" : "h-2.5 border border-border"}`}
  >
    <View
      className={`h-full ${isSaved ? "bg-accent" : "bg-accent/40"}`}
      style={{ width: `${isSaved ? 100 : enteredPercent}%` }}
    />
  </View>
);

type Props = { charges: readonly ChargeResult[]; currentIndex?: number };

/** One segment per charge: solid once saved, and before that shaded by its entered shots. */
export const ChargeProgressBar = ({ charges, currentIndex }: Props): ReactElement => (
  <View className="flex-row items-center gap-1" aria-hidden>
    {charges.map((charge) => (
      <Segment
        key={charge.index}
        isCurrent={charge.index === currentIndex}
        isSaved={isChargeSaved(charge)}
        enteredPercent={(100 * charge.shots.filter(isShotEntered).length) / charge.shots.length}
      />
    ))}
  </View>
);
