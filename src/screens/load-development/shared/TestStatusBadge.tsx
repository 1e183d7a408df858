import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components";
import type { LoadTest } from "../../../validation";

const STATUS_TONES = { planned: "muted", recording: "wind", recorded: "accent" } as const;

export const TestStatusBadge = ({ status }: Pick<LoadTest, "status">): ReactElement => {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`loadDevelopment.statuses.${status}`)} />;
};
