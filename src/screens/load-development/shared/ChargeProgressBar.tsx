import type { ReactElement } from "react";
import { View } from "react-native";

import { isChargeSaved, isShotEntered } from "../../../analytics";
import type { ChargeResult } from "../../../validation";

type Props = { charges: readonly ChargeResult[]; currentIndex?: number };

const calculateEnteredPercent = ({ shots }: ChargeResult): number =>
  (100 * shots.filter(isShotEntered).length) / shots.length;

/** One segment per charge: solid once saved, and before that shaded by its entered shots. */
export const ChargeProgressBar = ({ charges, currentIndex }: Props): ReactElement => (
  <View className="flex-row items-center gap-1" aria-hidden>
    {charges.map((charge) => (
      <View
        key={charge.index}
        className={`flex-1 ${charge.index === currentIndex ? "h-4 border-2 border-text" : "h-2.5 border border-border"}`}
      >
        <View
          className={`h-full ${isChargeSaved(charge) ? "bg-accent" : "bg-accent/40"}`}
          style={{ width: `${isChargeSaved(charge) ? 100 : calculateEnteredPercent(charge)}%` }}
        />
      </View>
    ))}
  </View>
);
