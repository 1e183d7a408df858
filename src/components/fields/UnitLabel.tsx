import type { ReactElement } from "react";

import { Text } from "../text/Text";

type Props = { unit: string };

export const UnitLabel = ({ unit }: Props): ReactElement => (
  <Text variant="caption" tone="muted" className="self-center pr-2.5">
    {unit}
  </Text>
);
