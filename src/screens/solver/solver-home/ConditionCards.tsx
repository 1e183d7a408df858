import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Sheet, SolutionSummary } from "../../../components";
import type { Profile } from "../../../validation";
import { AirCard } from "./AirCard";
import { AirFields } from "./AirFields";
import { WindCard } from "./WindCard";
import { WindFields } from "./WindFields";

type Props = { profile: Profile };

/** The wind and air summaries. Each opens a sheet with its fields and the live correction. */
export const ConditionCards = ({ profile }: Props): ReactElement => {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"wind" | "air">();

  return (
    <View className="flex-row flex-wrap gap-3">
      <WindCard onPress={() => setOpenSheet("wind")} />
      <AirCard onPress={() => setOpenSheet("air")} />
      {openSheet && (
        <Sheet title={t(`solver.${openSheet}.title`)} onClose={() => setOpenSheet(undefined)}>
          <SolutionSummary profile={profile} />
          {openSheet === "wind" ? <WindFields /> : <AirFields />}
        </Sheet>
      )}
    </View>
  );
};
