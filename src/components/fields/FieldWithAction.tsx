import type { ComponentProps, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "../button/IconButton";
import { Text } from "../text/Text";

/** It gives the button the offset of the field's label at any text size. */
const BLANK_LABEL = "\u00a0";

type Props = { action: ComponentProps<typeof IconButton>; children: ReactNode };

/** A labelled field with an icon button level with its box. */
export const FieldWithAction = ({ action, children }: Props): ReactElement => (
  <View className="flex-row gap-2">
    <View className="flex-1">{children}</View>
    <View className="gap-1">
      <Text variant="label" aria-hidden>
        {BLANK_LABEL}
      </Text>
      <IconButton {...action} />
    </View>
  </View>
);
