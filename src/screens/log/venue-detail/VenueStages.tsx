import List from "lucide-react-native/icons/list";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, SectionHeader, StageRow, Text } from "../../../components";
import { useAppNavigation, useStages } from "../../../hooks";

const LISTED_STAGE_COUNT = 5;

type Props = { venueId: string };

export const VenueStages = ({ venueId }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stages = useStages(venueId);

  return (
    <>
      <View>
        <SectionHeader title={t("solver.stages.title")} />
        {stages.slice(0, LISTED_STAGE_COUNT).map((stage) => (
          <StageRow key={stage.id} stage={stage} variant="hairline" />
        ))}
      </View>
      {stages.length === 0 && <Text tone="muted">{t("solver.stages.venue.empty")}</Text>}
      {stages.length > LISTED_STAGE_COUNT && (
        <Button
          variant="subtle"
          icon={List}
          label={t("solver.stages.venue.showAll", { total: stages.length })}
          onPress={() => navigation.navigate("StageList", { venueId })}
        />
      )}
      <Button
        variant="subtle"
        icon={Plus}
        label={t("solver.stages.add")}
        onPress={() => navigation.navigate("StageEditor", { venueId })}
      />
    </>
  );
};
