import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, ListRow, ProfileSheet, Sheet } from "../../../components";
import { type Profile, sightInPlanSchema } from "../../../validation";
import { describePlan } from "./describeSightIn";
import { PlanFields } from "./PlanFields";
import type { SightInFormProps } from "./sightInProps";

type Props = SightInFormProps & { profile: Profile };

/** Names the load, the distance and the zero, and opens the sheets that change them. */
export const PlanCard = ({ form, profile }: Props): ReactElement => {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"plan" | "load">();
  const plan = sightInPlanSchema.safeParse(useWatch({ control: form.control, name: "plan" })).data;
  const planText = plan ? describePlan(plan) : t("solver.sightIn.plan.invalid");
  const { rifle, load } = profile;
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <ListRow
        title={rifle.name}
        subtitle={planText}
        detail={load.name}
        accessibilityLabel={t("solver.sightIn.plan.label", {
          rifle: rifle.name,
          load: load.name,
          plan: planText,
        })}
        trailingIcon={ChevronDown}
        onPress={() => setOpenSheet("plan")}
      />
      {openSheet === "plan" && (
        <Sheet title={t("solver.sightIn.plan.title")} onClose={closeSheet}>
          <PlanFields form={form} />
          <Button
            variant="subtle"
            label={t("solver.sightIn.plan.changeLoad")}
            onPress={() => setOpenSheet("load")}
          />
        </Sheet>
      )}
      {openSheet === "load" && <ProfileSheet profile={profile} onClose={closeSheet} />}
    </>
  );
};
