import type { ReactElement } from "react";
import { View } from "react-native";

import type { SightInCorrections } from "../../../analytics";
import { Card, OffsetChips } from "../../../components";
import type { Load } from "../../../validation";
import { ClickReadout } from "./ClickReadout";

const AXES = ["elevation", "windage"] as const;

type Props = { load: Load; corrections?: SightInCorrections };

/** Its height does not depend on `corrections`, so that the target never moves under the finger. */
export const ClickCard = ({ load, corrections }: Props): ReactElement => {
  const characterCount = Math.max(
    ...AXES.map((axis) => String(Math.abs(corrections?.[axis].clickCount ?? 0)).length),
  );

  return (
    <Card tone="accent" className="gap-2 py-2">
      <View className="flex-row gap-2">
        {AXES.map((axis) => (
          <ClickReadout
            key={axis}
            axis={axis}
            correction={corrections?.[axis]}
            characterCount={characterCount}
          />
        ))}
      </View>
      <OffsetChips load={load} />
    </Card>
  );
};
