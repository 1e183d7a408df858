import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { DialogContent } from "../../hooks";
import { bindUnits } from "../../units";
import { Button } from "../button/Button";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";
import { Backdrop } from "./Backdrop";

type Props = DialogContent & { onAnswer: (isConfirmed: boolean) => void };

/** Screens open it with `useOverlays().showDialog`. */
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
  const tone = isDestructive ? "danger" : "accent";

  return (
    <Backdrop title={title} onDismiss={() => onAnswer(false)}>
      <View
        className={`mx-5 my-auto max-h-[80%] gap-3 border-2 bg-surface p-5 ${isDestructive ? "border-danger" : "border-accent"}`}
      >
        {icon && <Icon icon={icon} tone={tone} size={32} />}
        <Text role="heading" variant="subtitle" tone={tone}>
          {title}
        </Text>
        <ScrollView className="grow-0">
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
