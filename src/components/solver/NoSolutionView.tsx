import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../hooks";
import { EmptyView } from "../empty-view/EmptyView";

type Props = { message: string };

/** Fills a screen that has no field for the cause, and leads to Solver home. */
export const NoSolutionView = ({ message }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyView
      icon={TriangleAlert}
      title={t("solver.noSolution")}
      message={message}
      action={{
        label: t("solver.openSolver"),
        onPress: () => navigation.navigate("SolverTab", { screen: "SolverHome", pop: true }),
      }}
    />
  );
};
