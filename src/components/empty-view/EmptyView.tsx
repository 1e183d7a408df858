import type { LucideIcon } from "lucide-react-native";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { Button } from "../button/Button";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";
import { BrandMark } from "./BrandMark";

type Props = {
  /** Replaces the brand mark. */
  icon?: LucideIcon;
  title: string;
  message: string;
  action?: ComponentProps<typeof Button>;
};

export const EmptyView = ({ icon, title, message, action }: Props): ReactElement => (
  <View className="grow items-center justify-center gap-3 py-6">
    {icon ? (
      <View className="h-20 w-20 items-center justify-center border-2 border-border bg-surface">
        <Icon icon={icon} size={40} />
      </View>
    ) : (
      <BrandMark />
    )}
    <Text role="heading" variant="title" tone="accent" className="text-center">
      {title}
    </Text>
    <Text tone="muted" className="max-w-[300px] text-center">
      {message}
    </Text>
    {action && <Button variant="primary" className="mt-2 min-w-56 px-4" {...action} />}
  </View>
);
