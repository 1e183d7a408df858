import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDisplayUnits } from "../../hooks";
import { summariseUnits } from "../../units/unitSystem";
import { Icon } from "../icon/Icon";
import { SheetRow } from "../list-row/SheetRow";
import { UnitKindControls } from "./UnitKindControls";
import { UnitPresetControl } from "./UnitPresetControl";

/** Shows the units in which the first rifle will be entered, and lets the user change them. */
export const FirstRunUnits = (): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();

  return (
    <View className="gap-2">
      <SheetRow
        title={t("common.units.title")}
        detail={summariseUnits(units)}
        leading={<Icon icon={Ruler} size={24} />}
        sheetTitle={t("common.units.title")}
        renderSheet={() => <UnitKindControls />}
      />
      <UnitPresetControl />
    </View>
  );
};
