import type { LucideIcon } from "lucide-react-native";
import type { ComponentProps, ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { Button } from "../button/Button";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";
import { BrandMark } from "./BrandMark";

/** In points at a font scale of 1. In a shorter window the brand mark would displace the actions. */
const MINIMUM_BRAND_MARK_WINDOW_HEIGHT = 600;

type Props = {
  /** Replaces the brand mark. */
  icon?: LucideIcon;
  title: string;
  message: string;
  action?: ComponentProps<typeof Button>;
};

export const EmptyView = ({ icon, title, message, action }: Props): ReactElement => {
  const { height, fontScale } = useWindowDimensions();

  return (
    <View className="grow items-center justify-center gap-3 py-6">
      {icon ? (
        <View className="h-20 w-20 items-center justify-center border-2 border-border bg-surface">
          <Icon icon={icon} size={40} />
        </View>
      ) : (
        height / fontScale >= MINIMUM_BRAND_MARK_WINDOW_HEIGHT && <BrandMark />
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
};
