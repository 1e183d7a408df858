import type { ComponentProps, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "../../../components";

type Props = { action: ComponentProps<typeof IconButton>; children: ReactNode };

/** A labelled field with an icon button level with its box. */
export const FieldWithAction = ({ action, children }: Props): ReactElement => (
  <View className="flex-row gap-2">
    <View className="flex-1">{children}</View>
    <IconButton className="mt-6" {...action} />
  </View>
);
