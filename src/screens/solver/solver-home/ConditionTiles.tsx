import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AirFields, Sheet, SolutionSummary, StaleConditionPrompt } from "../../../components";
import type { Profile } from "../../../validation";
import { AirTile } from "./AirTile";
import { AngleFields } from "./AngleFields";
import { AngleTile } from "./AngleTile";
import { WindFields } from "./WindFields";
import { WindTile } from "./WindTile";

type Props = { profile: Profile };

/** Each tile opens a sheet with its fields and the live correction. */
export const ConditionTiles = ({ profile }: Props): ReactElement => {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"wind" | "air" | "angle">();

  return (
    <View className="flex-row flex-wrap gap-2">
      <WindTile onPress={() => setOpenSheet("wind")} />
      <AirTile onPress={() => setOpenSheet("air")} />
      <AngleTile onPress={() => setOpenSheet("angle")} />
      {openSheet && (
        <Sheet title={t(`solver.${openSheet}.title`)} onClose={() => setOpenSheet(undefined)}>
          <SolutionSummary profile={profile} />
          {openSheet !== "angle" && <StaleConditionPrompt condition={openSheet} />}
          {openSheet === "wind" && <WindFields />}
          {openSheet === "air" && <AirFields />}
          {openSheet === "angle" && <AngleFields />}
        </Sheet>
      )}
    </View>
  );
};
