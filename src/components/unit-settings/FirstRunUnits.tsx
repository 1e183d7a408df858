import Ruler from "lucide-react-native/icons/ruler";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDisplayUnits } from "../../hooks";
import { summariseUnits } from "../../units/unitSystem";
import { Icon } from "../icon/Icon";
import { ListRow } from "../list-row/ListRow";
import { Sheet } from "../overlays/Sheet";
import { UnitKindControls } from "./UnitKindControls";
import { UnitPresetControl } from "./UnitPresetControl";

/** Shows the units in which the first rifle will be entered, and lets the user change them. */
export const FirstRunUnits = (): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="gap-2">
      <ListRow
        title={t("common.units.title")}
        detail={summariseUnits(units)}
        leading={<Icon icon={Ruler} size={24} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <UnitPresetControl />
      {isSheetOpen && (
        <Sheet title={t("common.units.title")} onClose={() => setIsSheetOpen(false)}>
          <UnitKindControls />
        </Sheet>
      )}
    </View>
  );
};
