import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../button/IconButton";
import { TextField, type TextFieldProps } from "./TextField";

export const SearchField = (props: TextFieldProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        props.value !== "" && (
          <IconButton
            icon={X}
            hasBorder={false}
            className="-my-0.5 self-center"
            accessibilityLabel={t("common.clearSearch")}
            onPress={() => props.onChange("")}
          />
        )
      }
      {...props}
    />
  );
};
