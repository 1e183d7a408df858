import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { describeLoad } from "../../services/reports";
import type { Profile } from "../../validation";
import { ListRow } from "../list-row/ListRow";
import { ProfileSheet } from "./ProfileSheet";

type Props = { profile: Profile };

/** Shows the selected load, and opens a sheet that selects another. */
export const ProfileCard = ({ profile }: Props): ReactElement => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { rifle, load, zero } = profile;
  const detail = describeLoad(load, zero, load.name);

  return (
    <>
      <ListRow
        title={rifle.name}
        detail={detail}
        accessibilityLabel={t("rifles.selectedLoad", { rifle: rifle.name, load: detail })}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ProfileSheet profile={profile} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};
