import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AirSheet, SolverSetupGate } from "../../../components";
import { useSelectedProfile } from "../../../hooks";
import { type EditedTruingFields, TruingForm } from "./TruingForm";

const LoadTruing = (): ReactElement => {
  const { t } = useTranslation();
  const [editedFields, setEditedFields] = useState<EditedTruingFields>({});
  const [isAirSheetOpen, setIsAirSheetOpen] = useState(false);

  return (
    <>
      <SolverSetupGate title={t("solver.truing.title")} helpArticleId="truing">
        {(setup, headerProps) => (
          <TruingForm
            setup={setup}
            headerProps={headerProps}
            editedFields={editedFields}
            onChange={setEditedFields}
            onEditAir={() => setIsAirSheetOpen(true)}
          />
        )}
      </SolverSetupGate>
      {isAirSheetOpen && <AirSheet onClose={() => setIsAirSheetOpen(false)} />}
    </>
  );
};

/** The fields do not carry over to another load. */
export const TruingScreen = (): ReactElement => <LoadTruing key={useSelectedProfile()?.load.id} />;
