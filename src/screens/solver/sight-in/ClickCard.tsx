import type { ReactElement } from "react";
import { View } from "react-native";

import type { SightInCorrections } from "../../../analytics";
import { Card, OffsetChips } from "../../../components";
import { CORRECTION_AXES } from "../../../units";
import type { Profile } from "../../../validation";
import { ClickReadout } from "./ClickReadout";

type Props = { profile: Profile; corrections?: SightInCorrections };

/** Its height does not depend on `corrections`, so that the target never moves under the finger. */
export const ClickCard = ({ profile: { rifle, load }, corrections }: Props): ReactElement => {
  const characterCount = Math.max(
    ...CORRECTION_AXES.map((axis) => String(Math.abs(corrections?.[axis].clickCount ?? 0)).length),
  );

  return (
    <Card tone="accent" className="gap-2 py-2">
      <View className="flex-row gap-2">
        {CORRECTION_AXES.map((axis) => (
          <ClickReadout
            key={axis}
            axis={axis}
            correction={corrections?.[axis]}
            clickValue={rifle.clickValue}
            characterCount={characterCount}
          />
        ))}
      </View>
      <OffsetChips load={load} />
    </Card>
  );
};
