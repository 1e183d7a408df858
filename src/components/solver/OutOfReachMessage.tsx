import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SolverSetup } from "../../hooks";
import { MessageCard } from "../message-card/MessageCard";
import { useOutOfReachMessage } from "./useOutOfReachMessage";

/** For a screen that has its own distance dial. */
export const OutOfReachMessage = ({ setup }: { setup: SolverSetup }): ReactElement => {
  const { t } = useTranslation();
  const message = useOutOfReachMessage(setup);
  return (
    <MessageCard isWarning icon={TriangleAlert} title={t("solver.noSolution")} message={message} />
  );
};
