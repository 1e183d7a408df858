import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type DialogContent, useIsCompactLayout } from "../../hooks";
import { bindUnits } from "../../units";
import { Button } from "../button/Button";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";
import { Backdrop } from "./Backdrop";

const MINIMUM_MARGIN = 12;

type Props = DialogContent & { onAnswer: (isConfirmed: boolean) => void };

/**
 * Screens open it with `useOverlays().showDialog`. In a compact layout the message gets the space of
 * the icon and margins. A longer message scrolls, so its most important sentence comes first.
 */
export const Dialog = ({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  hasCancelButton = true,
  isDestructive = false,
  onAnswer,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { top, bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - 2 * Math.max(top, bottom, MINIMUM_MARGIN);
  const tone = isDestructive ? "danger" : "accent";

  return (
    <Backdrop title={title} onDismiss={() => onAnswer(false)}>
      <View
        className={`my-auto gap-3 border-2 bg-surface ${isCompact ? "mx-3 p-3" : "mx-5 p-5"} ${isDestructive ? "border-danger" : "border-accent"}`}
        style={{ maxHeight }}
      >
        {icon && !isCompact && <Icon icon={icon} tone={tone} size={32} />}
        <Text role="heading" variant="subtitle" tone={tone} maxFontSizeMultiplier={1}>
          {title}
        </Text>
        <ScrollView className="grow-0" persistentScrollbar>
          <Text tone="muted">{bindUnits(message)}</Text>
        </ScrollView>
        <View className="flex-row flex-wrap gap-2">
          {hasCancelButton && (
            <Button
              className="min-w-[40%] grow"
              label={cancelLabel ?? t("common.cancel")}
              onPress={() => onAnswer(false)}
            />
          )}
          <Button
            className="min-w-[40%] grow"
            variant={isDestructive ? "destructive" : "primary"}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </View>
      </View>
    </Backdrop>
  );
};
