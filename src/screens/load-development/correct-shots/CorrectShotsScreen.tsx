import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import type { ScreenProps } from "../../../types";
import { ChargeEditor } from "../charge-editor/ChargeEditor";
import { ChargeFooter } from "../charge-editor/ChargeFooter";
import { LoadTestGate } from "../shared/LoadTestGate";

export const CorrectShotsScreen = ({ route }: ScreenProps<"CorrectShots">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [chargeIndex, setChargeIndex] = useState(route.params.initialChargeIndex);

  return (
    <LoadTestGate testId={route.params.testId}>
      {({ test, charges, limits }) => (
        <Screen
          title={t("loadDevelopment.correction.shotsTitle")}
          helpArticleId="correctShots"
          isScrollable={false}
          footer={
            <ChargeFooter
              charge={charges[chargeIndex]}
              chargeCount={charges.length}
              onSelect={setChargeIndex}
              action={{ label: t("common.done"), onPress: navigation.goBack }}
              primaryButton={chargeIndex === charges.length - 1 ? "action" : "next"}
            />
          }
        >
          <ChargeEditor
            test={test}
            charges={charges}
            charge={charges[chargeIndex]}
            limits={limits}
          />
        </Screen>
      )}
    </LoadTestGate>
  );
};
