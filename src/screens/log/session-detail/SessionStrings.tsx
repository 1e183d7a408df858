import Target from "lucide-react-native/icons/target";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { listSessionStrings } from "../../../analytics";
import {
  Button,
  ImportShotMarkerButton,
  ScoredStringRow,
  SectionHeader,
} from "../../../components";
import { useAppNavigation, useRecords } from "../../../hooks";
import type { ShootingSession } from "../../../validation";

type Props = { session: ShootingSession };

export const SessionStrings = ({ session }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const strings = useRecords("scoredStrings");
  const entries = listSessionStrings(strings.values(), [session]).reverse();
  const routeParameters = { sessionId: session.id };

  return (
    <>
      <View>
        <SectionHeader title={t("log.scoreBook.title")} />
        {entries.map(({ string }) => (
          <ScoredStringRow key={string.id} string={string} />
        ))}
      </View>
      <Button
        variant="subtle"
        icon={Target}
        label={t("log.scoreBook.start")}
        onPress={() => navigation.navigate("NewScoredString", routeParameters)}
      />
      <ImportShotMarkerButton
        onPress={() => navigation.navigate("ShotMarkerImport", routeParameters)}
      />
    </>
  );
};
